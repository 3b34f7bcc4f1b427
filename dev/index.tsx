import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import { Root } from '@/root';
import { createPhoneServices } from '@/services/phone-services';

import { createCrashStandIns } from './crash-stand-ins';
import { createLabelStandIns } from './label-stand-ins';
import { createNotificationStandIns } from './notification-stand-ins';
import { createStorageStandIns } from './storage-stand-ins';

const phoneServices = createPhoneServices();
const services = {
  ...phoneServices,
  ...createStorageStandIns(phoneServices),
  ...createLabelStandIns(),
  ...createCrashStandIns(),
  ...(Platform.OS === 'web' && createNotificationStandIns()),
};

registerRootComponent(() => <Root services={services} />);
