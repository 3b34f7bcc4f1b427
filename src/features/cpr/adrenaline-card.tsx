import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { getAdrenalineStage, needsAdrenaline } from '@/domain/cpr/alerts';
import { describeAdrenaline } from '@/domain/cpr/notifications';
import { CPR_STRINGS } from '@/domain/cpr/strings';
import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';
import type { ColorName } from '@/ui/tokens';
import { useAnnouncement } from '@/ui/use-announcement';

import { useCodeStatus } from './session-context';

const APPEARANCES = {
  waiting: { glyph: Timer, fillClass: 'bg-primary-soft', color: 'primary' },
  due: { glyph: BellRing, fillClass: 'bg-warning-fill', color: 'warningText' },
  overdue: { glyph: OctagonAlert, fillClass: 'bg-critical-fill', color: 'criticalText' },
  paused: { glyph: BellOff, fillClass: 'bg-surface', color: 'muted' },
} as const;

function AdrenalineClock({ color }: { color: ColorName }): ReactNode {
  const { body } = useCodeStatus(describeAdrenaline);
  return (
    <Text size="caption" color={color} style={{ fontVariant: ['tabular-nums'] }}>
      {body}
    </Text>
  );
}

export function AdrenalineCard({ isCompact }: { isCompact: boolean }): ReactNode {
  const stage = useCodeStatus(getAdrenalineStage);
  const title = CPR_STRINGS.adrenalineStages[stage];
  useAnnouncement(useCodeStatus(needsAdrenaline) ? title : undefined);
  const { glyph, fillClass, color } = APPEARANCES[stage];
  const layoutClasses = isCompact
    ? 'flex-1 justify-center gap-1.5 rounded-card p-3'
    : 'flex-row items-center gap-3 rounded-field px-3.5 py-2';
  return (
    <View accessible className={`self-stretch ${layoutClasses} ${fillClass}`}>
      <Icon glyph={glyph} size={22} color={color} />
      <View className="shrink">
        {/* The width limit breaks the line before "3–5 min" instead of inside it. */}
        <Text font="strong" color={color} className={isCompact ? 'max-w-36' : ''}>
          {title}
        </Text>
        <AdrenalineClock color={color} />
      </View>
    </View>
  );
}
