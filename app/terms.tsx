import type { ReactNode } from 'react';
import { ArticleScreen } from '@/components/Settings/ArticleScreen';
import { TERMS_TEXT } from '@/constants/terms-text';

export default function TermsRoute(): ReactNode {
  return <ArticleScreen article={TERMS_TEXT} />;
}
