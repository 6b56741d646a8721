import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { useState, type ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { routeContext } from '@/bootstrap/route-context';
import { useStartup } from '@/bootstrap/useStartup';
import { FailureScreen } from '@/components/App/FailureScreen';
import { ServicesContext } from '@/context/services-context';
import type { Services } from '@/types/services.types';

void preventAutoHideAsync();

const queryClient = new QueryClient();

function RenderFailure({ resetErrorBoundary }: FallbackProps): ReactNode {
  return (
    <FailureScreen
      title="Something went wrong"
      message="This screen couldn’t be shown. Everything you saved is still here."
      action={{ label: 'Back to Scan', onPress: resetErrorBoundary }}
    />
  );
}

export function AppRoot({ services }: { readonly services: Services }): ReactNode {
  const { status, retryHydration } = useStartup(services.storage);
  // After a render error the router restarts at Scan, not at the link that may have caused it.
  const [restartPath, setRestartPath] = useState<string>();

  if (status === 'loading') return null;
  if (status === 'failed') {
    return (
      <FailureScreen
        title="We couldn’t open your saved work"
        message="Nothing was changed or deleted. If this keeps happening, restart your phone."
        action={{ label: 'Try again', onPress: retryHydration }}
      />
    );
  }
  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>
        <GestureHandlerRootView>
          <KeyboardProvider>
            <ErrorBoundary FallbackComponent={RenderFailure} onReset={() => setRestartPath('/')}>
              <ExpoRoot context={routeContext} location={restartPath} />
            </ErrorBoundary>
          </KeyboardProvider>
        </GestureHandlerRootView>
      </QueryClientProvider>
    </ServicesContext>
  );
}
