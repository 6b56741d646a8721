import type { PropsWithChildren, ReactNode } from 'react';
import { Card } from '@/components/Card/Card';
import { AppText } from '@/components/Text/AppText';

export function ControlSection({
  title,
  children,
}: PropsWithChildren<{ readonly title: string }>): ReactNode {
  return (
    <Card isPadded>
      <AppText variant="headline">{title}</AppText>
      {children}
    </Card>
  );
}
