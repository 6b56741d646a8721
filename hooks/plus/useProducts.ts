import { useQuery } from '@tanstack/react-query';
import { useServices } from '@/hooks/useServices';
import type { Product } from '@/types/billing.types';

interface ProductsQuery {
  readonly products: readonly Product[];
  readonly isLoading: boolean;
  readonly reloadProducts: () => void;
}

/** The store's plans. They are not cached, because a purchase changes trial eligibility. */
export function useProducts(): ProductsQuery {
  const { billing } = useServices();
  const { data, isLoading, refetch } = useQuery({
    queryKey: ['billing-products'],
    queryFn: () => billing.getProducts(),
    gcTime: 0,
    retry: false,
    networkMode: 'always',
    refetchOnWindowFocus: false,
  });
  return { products: data ?? [], isLoading, reloadProducts: () => void refetch() };
}
