import type { ReactNode } from 'react';
import { ArticleScreen } from '@/components/Settings/ArticleScreen';
import { PRIVACY_TEXT } from '@/constants/privacy-text';

export default function PrivacyRoute(): ReactNode {
  return <ArticleScreen article={PRIVACY_TEXT} />;
}
