import { router, useLocalSearchParams } from 'expo-router';
import type { TFunction } from 'i18next';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { isReopenable } from '@/domain/saved/reopen-calculation';
import { formatReport, replaceSpecialSigns } from '@/domain/tool/report';
import { formatResultLine, type StoredCalculation } from '@/domain/tool/saved-calculation';
import { findEntry } from '@/features/catalogue/catalogue';
import { isToolEntry, type ToolEntry } from '@/features/catalogue/catalogue-entry';
import { NoteCard } from '@/features/note/note-card';
import { useAppStorage } from '@/features/shell/app-storage';
import { useServices } from '@/services/services-context';
import {
  deleteCalculation,
  findCalculation,
  updateCalculationNote,
} from '@/storage/saved-calculations';
import { Banner } from '@/ui/banner';
import { DetailCard } from '@/ui/detail-card';
import { Icon } from '@/ui/icon';
import { ResultCard } from '@/ui/result-card/result-card';
import { Screen, ScreenScrollView } from '@/ui/screen';
import { ScreenHeader } from '@/ui/screen-header';
import { Text } from '@/ui/text';

import { InputsCard } from './inputs-card';
import { getToolTitle } from './list-records';
import { RecordActionBar } from './record-action-bar';
import { RecordLoader } from './record-loader';
import { describeSavedDate } from './saved-date';

interface CalculationProps {
  calculation: StoredCalculation;
}

function findTool(toolId: string): ToolEntry | undefined {
  const entry = findEntry(toolId);
  return entry && isToolEntry(entry) ? entry : undefined;
}

function formatCalculation(calculation: StoredCalculation, t: TFunction<'saved'>): string {
  const { report, createdAt, note } = calculation;
  const resultText = report
    ? formatReport(report)
    : replaceSpecialSigns(`${getToolTitle(calculation)}\n${formatResultLine(calculation)}`);
  const noteText = note && `\n${t('detail.note')}: ${note}`;
  return `${resultText}\n\n${describeSavedDate(createdAt, t)}${noteText}`;
}

function StoredResultCard({ calculation }: CalculationProps): ReactNode {
  const { t } = useTranslation('tool');
  const { report, resultLabel, band, severity } = calculation;
  return (
    <ResultCard
      title={report?.resultTitle ?? t('card.label')}
      subtitle={report?.variant}
      valueText={report?.valueText ?? resultLabel}
      unit={report?.unit}
      secondaryValue={report?.secondaryValue}
      chip={band ? { label: report?.band?.shortLabel ?? band, severity } : undefined}
      summary={report?.summary}
      colors={report?.cardColors}
    />
  );
}

function RecordWarnings({ calculation }: CalculationProps): ReactNode {
  const { t } = useTranslation('saved');
  const tool = findTool(calculation.toolId);
  return (
    <>
      {!tool && <Banner severity="neutral" text={t('detail.unknownTool')} />}
      {tool && tool.getDefinition().formulaVersion !== calculation.formulaVersion && (
        <Banner severity="warning" title={t('formulaChanged')} text={t('detail.reopenToCompare')} />
      )}
      {!(calculation.report && isReopenable(calculation)) && (
        <Banner severity="warning" text={t('record.corrupt')} />
      )}
    </>
  );
}

function CalculationDetails({ calculation }: CalculationProps): ReactNode {
  const { t } = useTranslation('saved');
  const { getNowMs } = useServices();
  const { database } = useAppStorage();
  const { id, toolId, report } = calculation;
  const title = getToolTitle(calculation);
  const reopenAction = {
    label: t('detail.reopen'),
    onPress: () => router.navigate(`/tool/${toolId}?saved=${encodeURIComponent(id)}`),
  };
  const actionBar = (
    <RecordActionBar
      text={formatCalculation(calculation, t)}
      deleteTitle={t('detail.deleteTitle')}
      deleteRecord={() => deleteCalculation(database, id)}
      mainAction={findTool(toolId) && isReopenable(calculation) ? reopenAction : undefined}
    />
  );

  return (
    <Screen footer={actionBar}>
      <ScreenHeader title={title} />
      <ScreenScrollView>
        <StoredResultCard calculation={calculation} />
        <View className="flex-row items-center gap-2 px-1">
          <Icon glyph={CalendarClock} size={16} color="muted" />
          <Text size="caption" color="muted" className="flex-1">
            {describeSavedDate(calculation.createdAt, t)}
          </Text>
        </View>
        <RecordWarnings calculation={calculation} />
        <NoteCard
          note={calculation.note}
          subtitle={`${title} · ${formatResultLine(calculation)}`}
          saveNote={(note) => updateCalculationNote(database, { id, note, updatedAt: getNowMs() })}
        />
        {report && <InputsCard lines={report.inputs} />}
        {report?.warnings.map((warning) => (
          <Banner key={warning.text} {...warning} />
        ))}
        {report?.details.map((group) => (
          <DetailCard key={group.title} group={group} />
        ))}
      </ScreenScrollView>
    </Screen>
  );
}

/** Serves /calculation/<id>: the stored record, with nothing recomputed. */
export function CalculationScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <RecordLoader
      id={id}
      findRecord={findCalculation}
      renderScreen={(calculation) => <CalculationDetails calculation={calculation} />}
    />
  );
}
