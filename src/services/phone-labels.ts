import { Linking } from 'react-native';

import { HttpsLabelPage } from './https-web-view';
import type { LabelServices } from './labels';
import { templateLabelSource } from './template-label-source';

export function createLabelServices(): LabelServices {
  return {
    labelSource: templateLabelSource,
    LabelPage: HttpsLabelPage,
    openInBrowser: (url) => Linking.openURL(url),
  };
}
