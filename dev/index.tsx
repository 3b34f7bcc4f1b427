import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { Root } from '@/root';
import { createPhoneServices } from '@/services/phone-services';

const services = createPhoneServices();

registerRootComponent(() => <Root services={services} />);
