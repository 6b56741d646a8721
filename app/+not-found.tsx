import type { ReactNode } from 'react';
import { MissingScreen } from '@/components/Layout/MissingScreen';

export default function NotFoundRoute(): ReactNode {
  return <MissingScreen subject="page" />;
}
