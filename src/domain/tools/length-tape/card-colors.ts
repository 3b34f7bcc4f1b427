import type { CardColors } from '@/domain/tool/result';

import type { ZoneColor } from './zones';

/** The same in both themes, since the colour is the result. */
export const ZONE_CARD_COLORS: Record<ZoneColor, CardColors> = {
  grey: { gradient: ['#666D6C', '#464C4B'], text: '#FFFFFF', textMuted: '#F3F5F4' },
  pink: { gradient: ['#F7A8CB', '#EE86B4'], text: '#3D0A22', textMuted: '#571535' },
  red: { gradient: ['#CF2430', '#A0141F'], text: '#FFFFFF', textMuted: '#FFF1F1' },
  purple: { gradient: ['#7E3FB8', '#562489'], text: '#FFFFFF', textMuted: '#F0E4FB' },
  yellow: { gradient: ['#FADB3C', '#F0C419'], text: '#332800', textMuted: '#4D3D00' },
  white: { gradient: ['#FFFFFF', '#FAFBFB'], text: '#122A26', textMuted: '#465853' },
  blue: { gradient: ['#2166D1', '#16489C'], text: '#FFFFFF', textMuted: '#EDF3FE' },
  orange: { gradient: ['#FA9A32', '#F0801A'], text: '#331800', textMuted: '#452100' },
  green: { gradient: ['#1B7F3B', '#115C29'], text: '#FFFFFF', textMuted: '#EEFBF1' },
};
