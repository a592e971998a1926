import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { AppRoot } from '@/AppRoot';
import { createPhoneServices } from '@/phoneServices';

const services = createPhoneServices();

registerRootComponent(() => <AppRoot services={services} />);
