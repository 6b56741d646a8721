import { Card } from '@/components/Card/Card';
import { AppText } from '@/components/Text/AppText';
import type { PropsWithChildren, ReactNode } from 'react';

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
