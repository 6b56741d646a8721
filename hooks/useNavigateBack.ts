import { router, useNavigation } from 'expo-router';

/** Returns a function that closes the calling screen. A repeated call, as on a double tap, is dropped. */
export function useNavigateBack(): () => void {
  const navigation = useNavigation();
  return () => {
    if (!navigation.isFocused()) return;
    if (navigation.canGoBack()) navigation.goBack();
    else router.replace('/');
  };
}
