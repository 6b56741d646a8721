import type { ReactNode } from 'react';
import { Icon } from '@/components/Icon/Icon';
import { ListRow } from '@/components/List/ListRow';
import { COLORS } from '@/constants/design';
import { manageSubscription } from '@/hooks/plus/manage-subscription';
import { useAction } from '@/hooks/useAction';
import { useServices } from '@/hooks/useServices';

export function ManageSubscriptionRow(): ReactNode {
  const services = useServices();
  const { runAction } = useAction();
  return (
    <ListRow
      icon="card-outline"
      title="Manage subscription"
      trailing={<Icon name="open-outline" size={18} color={COLORS.textSecondary} />}
      onPress={() => runAction(() => manageSubscription(services))}
    />
  );
}
