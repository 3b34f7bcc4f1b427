import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { isUserEvent } from '@/domain/cpr/code-log';
import { formatDuration } from '@/domain/cpr/duration';
import type { TimelineEntry } from '@/domain/cpr/timeline';
import { Card } from '@/ui/card';
import { Text } from '@/ui/text';
import { useAnnouncement } from '@/ui/use-announcement';

import type { CodeSessionState } from './code-session';
import { useCodeSession, useCodeState } from './session-context';
import { useSingleTap } from './use-single-tap';

const MAX_ROW_COUNT = 3;

/** Newest first. */
function listRecentEntries({ code }: CodeSessionState): TimelineEntry[] {
  return code?.timeline.slice(-MAX_ROW_COUNT).reverse() ?? [];
}

/** Reads its own entry, so that a new event renders the texts and not the card around them. */
function EntryText({ rowIndex }: { rowIndex: number }): ReactNode {
  const entry = useCodeState((state) => listRecentEntries(state)[rowIndex]);
  useAnnouncement(rowIndex === 0 ? entry?.label : undefined);
  if (!entry) return null;
  return (
    <>
      <Text font="mono" color="muted">
        {formatDuration(entry.elapsedMs)}
      </Text>
      <Text numberOfLines={2} className="my-2 flex-1 px-2.5">
        {entry.label}
      </Text>
    </>
  );
}

/** The newest entries of the log. The user's last one can be undone. */
export function RecentEvents(): ReactNode {
  const { t } = useTranslation(['cpr', 'common']);
  const undoEvent = useSingleTap(useCodeSession().undoEvent);
  const rowCount = useCodeState((state) => listRecentEntries(state).length);
  const undoableIndex = useCodeState((state) =>
    listRecentEntries(state).findIndex(({ event }) => event && isUserEvent(event)),
  );

  return (
    <Card role="group" aria-label={t('events.recent')}>
      {Array.from({ length: rowCount }, (_, rowIndex) => (
        <View
          key={rowIndex}
          className={`min-h-11 flex-row items-center pl-3.5 ${rowIndex > 0 ? 'border-t border-border' : ''}`}
        >
          <EntryText rowIndex={rowIndex} />
          {rowIndex === undoableIndex && (
            <Pressable
              role="button"
              aria-label={t('events.undo')}
              onPress={undoEvent}
              className="justify-center self-stretch pr-3.5 active:opacity-60"
            >
              <Text size="caption" font="strong" color="primary">
                {t('common:undo')}
              </Text>
            </Pressable>
          )}
        </View>
      ))}
    </Card>
  );
}
