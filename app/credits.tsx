import type { ReactNode } from 'react';
import { ArticleScreen } from '@/components/Settings/ArticleScreen';
import { CREDITS_TEXT } from '@/constants/credits-text';

export default function CreditsRoute(): ReactNode {
  return <ArticleScreen article={CREDITS_TEXT} />;
}
