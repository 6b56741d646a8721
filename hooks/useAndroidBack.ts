import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Calls `onBack` in place of navigating back while the component is mounted. */
export function useAndroidBack(onBack: () => void): void {
  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [onBack]);
}
