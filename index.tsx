import '@expo/metro-runtime';
import 'react-native-get-random-values';
import { registerRootComponent } from 'expo';
import { AppRoot } from '@/bootstrap/AppRoot';
import { createDeviceServices } from '@/services/create-device-services';

const services = createDeviceServices(process.env.EXPO_PUBLIC_API_URL ?? '');

registerRootComponent(() => <AppRoot services={services} />);
