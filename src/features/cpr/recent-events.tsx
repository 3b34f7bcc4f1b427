import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { isUserEvent } from '@/domain/cpr/code-log';
import { formatDuration } from '@/domain/cpr/duration';
import { buildTimeline } from '@/domain/cpr/timeline';
import { Card } from '@/ui/card';
import { Text } from '@/ui/text';

import { useCodeSession, useCodeState } from './session-context';
import { useSingleTap } from './use-single-tap';

const ROW_COUNT = 3;

/** The newest entries of the log. The user's last one can be undone. */
export function RecentEvents(): ReactNode {
  const { t } = useTranslation(['cpr', 'common']);
  const undoEvent = useSingleTap(useCodeSession().undoEvent);
  const { events = [] } = useCodeState(({ code }) => ({ events: code?.log.events }));
  const entries = buildTimeline(events).slice(-ROW_COUNT).reverse();
  const undoableEvent = events.findLast(isUserEvent);

  return (
    <Card role="group" aria-label={t('events.recent')}>
      {entries.map(({ event, elapsedMs, label }, index) => (
        <View
          key={index}
          className={`min-h-11 flex-row items-center pl-3.5 ${index > 0 ? 'border-t border-border' : ''}`}
        >
          <Text font="mono" color="muted">
            {formatDuration(elapsedMs)}
          </Text>
          <Text numberOfLines={2} className="flex-1 pl-2.5">
            {label}
          </Text>
          {event === undoableEvent && (
            <Pressable
              role="button"
              aria-label={t('events.undo', { label })}
              onPress={undoEvent}
              className="justify-center self-stretch pl-2 pr-3.5 active:opacity-60"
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
