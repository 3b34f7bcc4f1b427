import { Fragment, memo, type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { createEmptyForm, type ToolForm } from '@/domain/tool/form';
import type { ToolEntry } from '@/features/catalogue/catalogue-entry';
import { FavouriteButton } from '@/features/catalogue/favourite-button';
import { useRecordOpen } from '@/features/catalogue/use-record-open';
import { usePreferences } from '@/features/shell/app-storage';
import { useServices } from '@/services/services-context';
import { Screen } from '@/ui/screen';
import { ScreenHeader } from '@/ui/screen-header';

import { DeferredEvaluation } from './deferred-evaluation';
import { FormScrollView } from './form-scroll-view';
import { InputForm } from './input-form';
import { OriginBanner } from './origin-banner';
import { ResultSections } from './result-sections';
import { ToolSessionContext } from './session-context';
import { ToolFooter } from './tool-footer';
import { ToolResultCard } from './tool-result-card';
import { createToolSession } from './tool-session';

interface ToolScreenProps {
  tool: ToolEntry;
  /** A saved calculation to start from, and the banner to show above it until it is cleared. */
  saved?: { form: ToolForm; banner: ReactNode };
}

function ToolHeader({ tool }: { tool: ToolEntry }): ReactNode {
  useRecordOpen(tool.id);
  return (
    <ScreenHeader title={tool.title}>
      <FavouriteButton toolId={tool.id} />
    </ScreenHeader>
  );
}

export const ToolScreen = memo(function ToolScreen({ tool, saved }: ToolScreenProps) {
  const { getNowMs } = useServices();
  const unitSystem = usePreferences(({ settings }) => settings.units);
  const [session] = useState(() => {
    const definition = tool.getDefinition();
    const form = saved?.form ?? createEmptyForm(definition.inputs, unitSystem, getNowMs());
    return createToolSession(definition, { form, origin: saved ? 'saved' : 'user' }, getNowMs);
  });
  const { Provider = Fragment, Toolbar, fields, editors, Output } = tool.getViews?.() ?? {};

  return (
    <ToolSessionContext value={session}>
      <Provider>
        <DeferredEvaluation>
          <Screen footer={<ToolFooter tool={tool} editors={editors} />}>
            <ToolHeader tool={tool} />
            <View className="z-10 px-margin">
              <ToolResultCard />
              {Toolbar && <Toolbar />}
            </View>
            <FormScrollView>
              <OriginBanner savedBanner={saved?.banner} />
              <InputForm customFields={fields} />
              <ResultSections Output={Output} />
            </FormScrollView>
          </Screen>
        </DeferredEvaluation>
      </Provider>
    </ToolSessionContext>
  );
});
