import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { isRhythmCheckDue } from '@/domain/cpr/alerts';
import { formatShortDuration } from '@/domain/cpr/duration';
import { type CodeStatus, CYCLE_MS } from '@/domain/cpr/status';
import { ProgressRing } from '@/ui/progress-ring';
import { Text } from '@/ui/text';

import { useCodeStatus } from './session-context';

const SIZES = { full: { size: 200, strokeWidth: 12 }, compact: { size: 148, strokeWidth: 9 } };
/** The clock's font size times its character count, as a multiple of the ring's size. */
const CLOCK_SCALE = 1.1;

const PHASES = {
  compressions: { ringColor: 'primary', textColor: 'muted', captionKey: 'cycle.untilCheck' },
  rhythmCheck: { ringColor: 'warning', textColor: 'warningText', captionKey: 'cycle.checkRhythm' },
  rosc: { ringColor: 'normal', textColor: 'normalText', captionKey: 'cycle.sinceRosc' },
} as const;

function getPhase(status: CodeStatus, elapsedMs: number): keyof typeof PHASES {
  if (status.roscMs !== null) return 'rosc';
  return isRhythmCheckDue(status, elapsedMs) ? 'rhythmCheck' : 'compressions';
}

/** Counts down to the rhythm check or, after ROSC, up from it. Its text is sized by the ring. */
export function CycleRing({ isCompact }: { isCompact: boolean }): ReactNode {
  const { t } = useTranslation('cpr');
  const phase = useCodeStatus(getPhase);
  const cycleNumber = useCodeStatus((status) => status.cycleNumber);
  const clockMs = useCodeStatus(({ roscMs, cycleStartMs }, elapsedMs) =>
    roscMs === null ? cycleStartMs + CYCLE_MS - elapsedMs : elapsedMs - roscMs,
  );
  const { ringColor, textColor, captionKey } = PHASES[phase];
  const dimensions = SIZES[isCompact ? 'compact' : 'full'];
  const clockText = formatShortDuration(clockMs);
  const fontSize = Math.round((dimensions.size * CLOCK_SCALE) / clockText.length);

  return (
    <ProgressRing
      {...dimensions}
      color={ringColor}
      fraction={phase === 'rosc' ? 1 : clockMs / CYCLE_MS}
    >
      <View accessible className="items-center">
        <Text size="label" font="strong" color={textColor} allowFontScaling={false}>
          {phase === 'rosc' ? t('rosc.title') : t('cycle.number', { cycleNumber })}
        </Text>
        <Text
          font="monoStrong"
          allowFontScaling={false}
          style={{ fontSize, lineHeight: fontSize * 1.2 }}
        >
          {clockText}
        </Text>
        <Text
          size={isCompact ? 'label' : 'caption'}
          font={phase === 'rhythmCheck' ? 'strong' : 'regular'}
          color={textColor}
          allowFontScaling={false}
          className={isCompact ? 'max-w-[80px] text-center' : ''}
        >
          {t(captionKey)}
        </Text>
      </View>
    </ProgressRing>
  );
}
