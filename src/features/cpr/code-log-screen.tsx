import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { type EndedCodeLog, hasRosc, isAbandoned } from '@/domain/cpr/code-log';
import { formatDuration } from '@/domain/cpr/duration';
import {
  describeOutcome,
  describePatient,
  formatCodeReport,
  listTreatmentTotals,
} from '@/domain/cpr/report';
import { CPR_STRINGS } from '@/domain/cpr/strings';
import { formatDate, formatTime } from '@/domain/dates/date-text';
import { NoteCard } from '@/features/note/note-card';
import { ReadFailure } from '@/features/saved/read-failure';
import { RecordActionBar } from '@/features/saved/record-action-bar';
import { useAppStorage } from '@/features/shell/app-storage';
import { NotFoundScreen } from '@/features/shell/not-found-screen';
import { useStoredQuery } from '@/features/shell/use-stored-query';
import { deleteCodeLog, findEndedCodeLog, updateCodeLogNote } from '@/storage/code-logs';
import type { Database } from '@/storage/database';
import { DetailCard } from '@/ui/detail-card';
import { ResultCard } from '@/ui/result-card/result-card';
import { Screen } from '@/ui/screen';
import { ScreenHeader } from '@/ui/screen-header';
import { SectionLabel } from '@/ui/section-label';

import { TimelineList } from './timeline-list';

function LogSummary({ log }: { log: EndedCodeLog }): ReactNode {
  const { t } = useTranslation('cpr');
  const { database } = useAppStorage();
  const { id, startedAtMs, endedAtMs, patient, events, note } = log;
  const period = t('log.period', {
    date: formatDate(new Date(startedAtMs)),
    startTime: formatTime(new Date(startedAtMs)),
    endTime: formatTime(new Date(endedAtMs)),
  });
  return (
    <View className="gap-3 pb-2">
      <ResultCard
        title={t(isAbandoned(events) ? 'log.untilLastEvent' : 'log.duration')}
        subtitle={describePatient(patient)}
        valueText={formatDuration(endedAtMs - startedAtMs)}
        chip={{ label: describeOutcome(events), severity: hasRosc(events) ? 'normal' : undefined }}
        summary={period}
      />
      <NoteCard
        note={note}
        subtitle={period}
        saveNote={(text) => updateCodeLogNote(database, id, text)}
      />
      <DetailCard group={{ title: t('log.summary'), rows: listTreatmentTotals(events) }} />
      <SectionLabel className="mt-1">{t('events.title')}</SectionLabel>
    </View>
  );
}

/** A saved CPR log. */
export function CodeLogScreen(): ReactNode {
  const { t } = useTranslation('cpr');
  const { id } = useLocalSearchParams<{ id: string }>();
  const { database } = useAppStorage();
  const [query, reloadLog] = useStoredQuery(
    useCallback((source: Database) => findEndedCodeLog(source, id), [id]),
  );
  const log = query.status === 'loaded' ? query.data : undefined;
  if (log === null) return <NotFoundScreen />;

  const footer = log && (
    <RecordActionBar
      text={formatCodeReport(log)}
      deleteTitle={t('log.deleteTitle')}
      deleteRecord={() => deleteCodeLog(database, id)}
    />
  );
  return (
    <Screen footer={footer}>
      <ScreenHeader title={CPR_STRINGS.logTitle} />
      {log && <TimelineList log={log} header={<LogSummary log={log} />} />}
      {query.status === 'failed' && <ReadFailure onRetry={reloadLog} />}
    </Screen>
  );
}
