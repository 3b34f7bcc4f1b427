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
/** The font size of the call to check the rhythm, as a multiple of the ring's size. */
const PROMPT_SCALE = 0.16;

const PHASE_COLORS = {
  compressions: { ringColor: 'primary', textColor: 'muted' },
  rhythmCheck: { ringColor: 'warning', textColor: 'warningText' },
  rosc: { ringColor: 'normal', textColor: 'normalText' },
} as const;

function getPhase(status: CodeStatus, elapsedMs: number): keyof typeof PHASE_COLORS {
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
  const { ringColor, textColor } = PHASE_COLORS[phase];
  const dimensions = SIZES[isCompact ? 'compact' : 'full'];
  const clockText = formatShortDuration(clockMs);
  const isCheckDue = phase === 'rhythmCheck';
  const fontSize = dimensions.size * (isCheckDue ? PROMPT_SCALE : CLOCK_SCALE / clockText.length);
  const clockCaption = t(phase === 'rosc' ? 'cycle.sinceRosc' : 'cycle.untilCheck');

  return (
    <ProgressRing
      {...dimensions}
      color={ringColor}
      fraction={phase === 'rosc' ? 1 : clockMs / CYCLE_MS}
    >
      <View accessible className="items-center">
        <Text size="label" font="strong" color={textColor} maxFontSizeMultiplier={1}>
          {phase === 'rosc' ? t('rosc.title') : t('cycle.number', { cycleNumber })}
        </Text>
        <Text
          font={isCheckDue ? 'display' : 'monoStrong'}
          className="text-center"
          maxFontSizeMultiplier={1}
          style={{ fontSize, lineHeight: fontSize * 1.2 }}
        >
          {isCheckDue ? t('cycle.checkRhythmInRing') : clockText}
        </Text>
        <Text
          size={isCompact ? 'label' : 'caption'}
          font={isCheckDue ? 'monoStrong' : 'regular'}
          color={textColor}
          maxFontSizeMultiplier={1}
          className={isCompact ? 'max-w-[80px] text-center' : ''}
        >
          {isCheckDue ? clockText : clockCaption}
        </Text>
      </View>
    </ProgressRing>
  );
}
