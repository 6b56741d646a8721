import { router, type Href } from 'expo-router';
import type { ReactNode } from 'react';
import { ListRow, type ListRowProps } from '@/components/List/ListRow';

interface RouteRowProps extends Omit<ListRowProps, 'onPress'> {
  readonly href: Href;
}

export function RouteRow({ href, ...rowProps }: RouteRowProps): ReactNode {
  return <ListRow {...rowProps} onPress={() => router.navigate(href)} />;
}
