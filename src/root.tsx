import './i18n/i18n';
import './ui/global.css';

import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';

import type { Services } from './services/services';
import { ServicesContext } from './services/services-context';

const routes = require.context('./app', true, /\.tsx$/);

export function Root({ services }: { services: Services }): ReactNode {
  return (
    <ServicesContext value={services}>
      <ExpoRoot context={routes} />
    </ServicesContext>
  );
}
