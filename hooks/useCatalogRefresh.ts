import { useQuery } from '@tanstack/react-query';
import { usePathname } from 'expo-router';
import { useEffect, useState } from 'react';
import { refreshCatalog, restoreCatalog } from '@/hooks/catalog/catalog-updates';
import { useIsForeground } from '@/hooks/useIsForeground';
import { useServices } from '@/hooks/useServices';

/** Only browsing starts a refresh: the walkthrough and the scan flow make no request. */
const REFRESH_PATHNAMES = ['/discover', '/search'];

/** Loads the cached catalog once the first screen has drawn, then keeps it current. Failures are silent. */
export function useCatalogRefresh(): void {
  const services = useServices();
  const pathname = usePathname();
  const isForeground = useIsForeground();
  const [isRestored, setIsRestored] = useState(false);

  useEffect(() => {
    const finishRestore = (): void => setIsRestored(true);
    const callbackId = requestIdleCallback(() => {
      restoreCatalog(services.files).then(finishRestore, finishRestore);
    });
    return () => cancelIdleCallback(callbackId);
  }, [services]);

  useQuery({
    queryKey: ['catalog'],
    queryFn: () => refreshCatalog(services).then(() => null),
    enabled: isRestored && isForeground && REFRESH_PATHNAMES.includes(pathname),
    retry: false,
  });
}
