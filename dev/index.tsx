import '@expo/metro-runtime';
import 'react-native-get-random-values';
import { registerRootComponent } from 'expo';
import { use, type ReactNode } from 'react';
import { AppRoot } from '@/bootstrap/AppRoot';
import { createDevServices } from '@/dev/create-dev-services';
import { DevFrame } from '@/dev/DevFrame';

const servicesPromise = createDevServices();

function DevRoot(): ReactNode {
  const services = use(servicesPromise);
  return (
    <DevFrame>
      <AppRoot services={services} />
    </DevFrame>
  );
}

registerRootComponent(DevRoot);
