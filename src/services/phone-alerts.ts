import type { AlertServices } from './alerts';
import { createPhoneNotifications } from './phone-notifications';
import { playTone, startMetronome } from './phone-sounds';

export function createAlertServices(): AlertServices {
  return { sounds: { playTone, startMetronome }, notifications: createPhoneNotifications() };
}
