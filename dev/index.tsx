import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import { Root } from '@/root';
import { createPhoneServices } from '@/services/phone-services';

import { createLabelStandIns } from './label-stand-ins';
import { createPreviewAlertServices } from './preview-alerts';
import { createStorageStandIns } from './storage-stand-ins';

const phoneServices = createPhoneServices();
const services = {
  ...phoneServices,
  ...createStorageStandIns(phoneServices),
  ...createLabelStandIns(),
  ...(Platform.OS === 'web' && createPreviewAlertServices()),
};

registerRootComponent(() => <Root services={services} />);
