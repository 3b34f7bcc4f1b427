import type { TFunction } from 'i18next';

import { formatDate, formatTime } from '@/domain/dates/date-text';

export function describeSavedDate(createdAtMs: number | null, t: TFunction<'saved'>): string {
  if (createdAtMs === null) return t('day.unknown');
  const createdAt = new Date(createdAtMs);
  return t('savedAt', { date: formatDate(createdAt), time: formatTime(createdAt) });
}
