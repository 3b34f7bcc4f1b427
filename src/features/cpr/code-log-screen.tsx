import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { type EndedCodeLog, hasRosc, isAbandoned } from '@/domain/cpr/code-log';
import { formatDuration } from '@/domain/cpr/duration';
import { describeCodeLogSummary, type StoredCodeLog } from '@/domain/cpr/log-summary';
import {
  describeOutcome,
  describePatient,
  formatCodeReport,
  listTreatmentTotals,
} from '@/domain/cpr/report';
import { formatDate, formatTime } from '@/domain/dates/date-text';
import { NoteCard } from '@/features/note/note-card';
import { RecordActionBar } from '@/features/saved/record-action-bar';
import { RecordLoader } from '@/features/saved/record-loader';
import { useAppStorage } from '@/features/shell/app-storage';
import { deleteCodeLog, findEndedCodeLog, updateCodeLogNote } from '@/storage/code-logs';
import { Banner } from '@/ui/banner';
import { DetailCard } from '@/ui/detail-card';
import { ResultCard } from '@/ui/result-card/result-card';
import { Screen, ScreenScrollView } from '@/ui/screen';
import { ScreenHeader } from '@/ui/screen-header';
import { SectionLabel } from '@/ui/section-label';

import { TimelineList } from './timeline-list';

function LogDetails({ log, noteCard }: { log: EndedCodeLog; noteCard: ReactNode }): ReactNode {
  const { t } = useTranslation('cpr');
  const { startedAtMs, endedAtMs, patient, events } = log;
  const header = (
    <View className="gap-3 pb-2">
      <ResultCard
        title={t(isAbandoned(events) ? 'log.untilLastEvent' : 'log.duration')}
        subtitle={describePatient(patient)}
        valueText={formatDuration(endedAtMs - startedAtMs)}
        chip={{ label: describeOutcome(events), severity: hasRosc(events) ? 'normal' : undefined }}
        summary={t('log.period', {
          date: formatDate(new Date(startedAtMs)),
          startTime: formatTime(new Date(startedAtMs)),
          endTime: formatTime(new Date(endedAtMs)),
        })}
      />
      {noteCard}
      <DetailCard group={{ title: t('log.summary'), rows: listTreatmentTotals(events) }} />
      <SectionLabel className="mt-1">{t('events.title')}</SectionLabel>
    </View>
  );
  return <TimelineList log={log} header={header} />;
}

function SavedLog({ summary, log }: StoredCodeLog): ReactNode {
  const { t } = useTranslation(['cpr', 'saved']);
  const { database } = useAppStorage();
  const { id, note } = summary;
  const { title, duration, outcome } = describeCodeLogSummary(summary);
  const summaryLine = `${title} · ${duration} · ${outcome}`;
  const noteCard = (
    <NoteCard
      note={note}
      subtitle={summaryLine}
      saveNote={(text) => updateCodeLogNote(database, id, text)}
    />
  );
  const actionBar = (
    <RecordActionBar
      text={log ? formatCodeReport(log) : `${summaryLine}\n${note}`}
      deleteTitle={t('log.deleteTitle')}
      deleteRecord={() => deleteCodeLog(database, id)}
    />
  );
  return (
    <Screen footer={actionBar}>
      <ScreenHeader title={title} />
      {log ? (
        <LogDetails log={log} noteCard={noteCard} />
      ) : (
        <ScreenScrollView>
          <ResultCard title={t('log.duration')} valueText={duration} summary={outcome} />
          <Banner severity="warning" text={t('saved:record.corrupt')} />
          {noteCard}
        </ScreenScrollView>
      )}
    </Screen>
  );
}

/** Serves /code-log/<id>. */
export function CodeLogScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <RecordLoader
      id={id}
      findRecord={findEndedCodeLog}
      renderScreen={(storedLog) => <SavedLog {...storedLog} />}
    />
  );
}
