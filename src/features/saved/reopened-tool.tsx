import Bookmark from 'lucide-react-native/icons/bookmark';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  isReopenable,
  type ReopenableCalculation,
  reopenCalculation,
  type ReopenedCalculation,
} from '@/domain/saved/reopen-calculation';
import type { ToolEntry } from '@/features/catalogue/catalogue-entry';
import { NotFoundScreen } from '@/features/shell/not-found-screen';
import { ToolScreen } from '@/features/tool/tool-screen';
import { findCalculation } from '@/storage/saved-calculations';
import { Banner } from '@/ui/banner';

import { RecordLoader } from './record-loader';
import { describeSavedDate } from './saved-date';

/** Shows both results when the formula changed, or when they differ for any other reason. */
function ComparisonBanner({
  hasFormulaChanged,
  savedResult,
  currentResult,
}: ReopenedCalculation): ReactNode {
  const { t } = useTranslation('saved');
  if (!hasFormulaChanged && savedResult === currentResult) return null;
  return (
    <Banner
      severity="warning"
      title={t(hasFormulaChanged ? 'formulaChanged' : 'resultChanged')}
      text={t('bothResults', { savedResult, currentResult: currentResult ?? t('noCurrentResult') })}
    />
  );
}

function RestoredTool({
  tool,
  calculation,
}: {
  tool: ToolEntry;
  calculation: ReopenableCalculation;
}): ReactNode {
  const { t } = useTranslation('saved');
  const [reopened] = useState(() => reopenCalculation(tool, calculation));
  const banner = (
    <>
      <Banner
        severity="neutral"
        icon={Bookmark}
        text={describeSavedDate(calculation.createdAt, t)}
      />
      <ComparisonBanner {...reopened} />
    </>
  );
  return <ToolScreen tool={tool} saved={{ form: reopened.form, banner }} />;
}

export function ReopenedTool({
  tool,
  calculationId,
}: {
  tool: ToolEntry;
  calculationId: string;
}): ReactNode {
  return (
    <RecordLoader
      id={calculationId}
      findRecord={findCalculation}
      renderScreen={(calculation) =>
        calculation.toolId === tool.id && isReopenable(calculation) ? (
          <RestoredTool tool={tool} calculation={calculation} />
        ) : (
          <NotFoundScreen />
        )
      }
    />
  );
}
