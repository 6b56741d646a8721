import { useQuery } from '@tanstack/react-query';
import { syncOrders } from '@/hooks/orders/sync-orders';
import { useIsForeground } from '@/hooks/useIsForeground';
import { useServices } from '@/hooks/useServices';

interface OrderSync {
  readonly isSyncing: boolean;
  readonly hasFailed: boolean;
  readonly startSync: () => void;
}

/** Checks the orders that are not final, on mount and on each return to the foreground. */
export function useOrderSync(): OrderSync {
  const services = useServices();
  const { data, isError, isFetching, refetch } = useQuery({
    queryKey: ['order-sync'],
    queryFn: () => syncOrders(services),
    enabled: useIsForeground(),
    networkMode: 'always',
    retry: false,
  });
  return {
    isSyncing: isFetching,
    hasFailed: !isFetching && (isError || data === false),
    startSync: () => void refetch(),
  };
}
