import { type ReactNode, useState } from 'react';
import { ScrollView, View } from 'react-native';

import { vitalsSummary } from '@/domain/vitals/summary';
import { FavouriteButton } from '@/features/catalogue/favourite-button';
import { useRecordOpen } from '@/features/catalogue/use-record-open';
import { useServices } from '@/services/services-context';
import { Screen } from '@/ui/screen';
import { ScreenHeader } from '@/ui/screen-header';

import { CountOptions } from './count-options';
import { CountOutcome } from './count-outcome';
import { RateCard } from './rate-card';
import { TapArea } from './tap-area';
import { useRunningCount } from './use-running-count';
import { VitalsActionBar } from './vitals-action-bar';
import { createVitalsStore, useVitals, VitalsStoreContext } from './vitals-store';

function VitalsHeader(): ReactNode {
  useRecordOpen(vitalsSummary.id);
  return (
    <ScreenHeader title={vitalsSummary.title}>
      <FavouriteButton toolId={vitalsSummary.id} />
    </ScreenHeader>
  );
}

function Counter(): ReactNode {
  useRunningCount();
  const status = useVitals(({ count }) => count.status);
  return (
    <ScrollView
      scrollEnabled={status !== 'counting'}
      alwaysBounceVertical={false}
      contentContainerClassName="grow gap-3 px-margin py-3"
    >
      <CountOptions />
      {status === 'idle' || status === 'counting' ? <TapArea /> : <CountOutcome status={status} />}
    </ScrollView>
  );
}

export function VitalsScreen(): ReactNode {
  const { getNowMs } = useServices();
  const [store] = useState(() => createVitalsStore(getNowMs));
  return (
    <VitalsStoreContext value={store}>
      <Screen footer={<VitalsActionBar />}>
        <VitalsHeader />
        <View className="z-10 px-margin">
          <RateCard />
        </View>
        <Counter />
      </Screen>
    </VitalsStoreContext>
  );
}
