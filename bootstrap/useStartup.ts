import Ionicons from '@expo/vector-icons/Ionicons';
import { BricolageGrotesque_700Bold } from '@expo-google-fonts/bricolage-grotesque/700Bold';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { FONTS } from '@/constants/design';
import { hydrateStores } from '@/store/hydrate-stores';
import type { KeyValueStorage } from '@/types/device.types';

const FONT_SOURCES = {
  [FONTS.display]: BricolageGrotesque_700Bold,
  [FONTS.regular]: Inter_400Regular,
  [FONTS.semibold]: Inter_600SemiBold,
  ...Ionicons.font,
};

interface Startup {
  readonly status: 'loading' | 'ready' | 'failed';
  readonly retryHydration: () => void;
}

/** Loads the fonts and the stores behind the splash screen. */
export function useStartup(storage: KeyValueStorage): Startup {
  const [hasFonts, fontError] = useFonts(FONT_SOURCES);
  const [storeStatus, setStoreStatus] = useState<Startup['status']>('loading');
  const status = hasFonts || fontError ? storeStatus : 'loading';

  useEffect(() => {
    if (storeStatus !== 'loading') return;
    hydrateStores(storage).then(
      () => setStoreStatus('ready'),
      () => setStoreStatus('failed'),
    );
  }, [storage, storeStatus]);

  useEffect(() => {
    if (status !== 'loading') hideSplashScreen();
  }, [status]);

  return { status, retryHydration: () => setStoreStatus('loading') };
}
