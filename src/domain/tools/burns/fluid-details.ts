import { addMinutes } from 'date-fns/addMinutes';
import { isSameDay } from 'date-fns/isSameDay';

import { formatDayAndMonth, formatTime, MINUTES_PER_HOUR } from '@/domain/dates/date-text';
import { formatNumber, formatQuantity, formatTrimmed } from '@/domain/numbers/format-number';
import type { DetailGroup, DetailRow } from '@/domain/tool/result';

import {
  calculateMaintenanceMlPerDay,
  FIRST_PHASE_HOURS,
  type FluidPlan,
  isSmallChild,
  RESUSCITATION_HOURS,
  selectUrineTargets,
} from './fluids';
import type { Burn } from './severity';

/** Returns the moment offsetHours after now, to the minute. */
export function addHoursToNow(now: Date, offsetHours: number): Date {
  return addMinutes(now, Math.round(offsetHours * MINUTES_PER_HOUR));
}

/** Describes the clock time offsetHours after now. Another day is dated, since the text is saved. */
export function describeClockTime(now: Date, offsetHours: number): string {
  const moment = addHoursToNow(now, offsetHours);
  const daySuffix = isSameDay(moment, now) ? '' : ` de ${formatDayAndMonth(moment)}`;
  return `${formatTime(moment)}${daySuffix}`;
}

/** An infant's rates need one decimal; larger ones are whole numbers. */
export function getRateDecimals(mlPerHour: number): number {
  return mlPerHour < 10 ? 1 : 0;
}

function formatRate(mlPerHour: number): string {
  return formatTrimmed(mlPerHour, getRateDecimals(mlPerHour));
}

function createVolumeRow(label: string, caption: string, volumeMl: number): DetailRow {
  return { label, caption, valueText: formatNumber(volumeMl), unit: 'mL' };
}

function createRateRow(label: string, caption: string, mlPerHour: number): DetailRow {
  return { label, caption, valueText: formatRate(mlPerHour), unit: 'mL/h' };
}

function buildScheduleRows(plan: FluidPlan, now: Date): DetailRow[] {
  const firstDeadline = `Até ${describeClockTime(now, FIRST_PHASE_HOURS - plan.timeSinceBurnHours)}`;
  const secondDeadline = `Até ${describeClockTime(now, RESUSCITATION_HOURS - plan.timeSinceBurnHours)}`;
  const secondPhaseRow = createRateRow(
    secondDeadline,
    '2ª metade, em 16 h',
    plan.secondPhaseMlPerHour,
  );
  const nominalSecondPhaseRow = { ...secondPhaseRow, caption: 'Vazão nominal da 2ª metade' };
  const givenCaption = `Descontados ${formatQuantity(plan.fluidGivenMl, 'mL')} já infundidos`;
  const firstHalfOwedRow = createVolumeRow(
    'Falta da 1ª metade',
    givenCaption,
    plan.firstPhaseRemainingMl,
  );
  const totalOwedRow = createVolumeRow(
    'Falta do volume de 24 h',
    givenCaption,
    plan.totalRemainingMl,
  );

  switch (plan.stage) {
    case 'untimed':
      return [
        createVolumeRow('1ª metade', 'Em 8 h a partir da queimadura', plan.halfMl),
        ...(plan.fluidGivenMl > 0 ? [firstHalfOwedRow] : []),
        createVolumeRow('2ª metade', 'De 8 a 24 h a partir da queimadura', plan.halfMl),
      ];
    case 'firstPhase': {
      const caption = `Restante da 1ª metade, em ${formatQuantity(plan.firstPhaseRemainingHours, 'h', 2)}`;
      return [createRateRow(firstDeadline, caption, plan.firstPhaseMlPerHour), secondPhaseRow];
    }
    case 'firstPhaseLate':
      return [
        createRateRow(firstDeadline, 'Vazão nominal da 1ª metade', plan.firstPhaseMlPerHour),
        firstHalfOwedRow,
        secondPhaseRow,
      ];
    case 'firstPhaseGiven':
      return plan.totalRemainingMl > 0
        ? [
            createVolumeRow(firstDeadline, 'Restante da 1ª metade', 0),
            nominalSecondPhaseRow,
            totalOwedRow,
          ]
        : [totalOwedRow];
    case 'secondPhase':
      return plan.totalRemainingMl > 0 ? [nominalSecondPhaseRow, totalOwedRow] : [totalOwedRow];
    case 'expired':
      return [createVolumeRow('Previsto nas primeiras 24 h', 'Período encerrado', plan.totalMl)];
  }
}

function buildMaintenanceRow(weightKg: number): DetailRow {
  const mlPerDay = calculateMaintenanceMlPerDay(weightKg);
  const caption = `Com glicose a 5%, além do Ringer: ${formatQuantity(mlPerDay, 'mL/dia')}`;
  return createRateRow('Soro de manutenção', caption, mlPerDay / RESUSCITATION_HOURS);
}

function buildUrineRow(burn: Burn, weightKg: number): DetailRow {
  const targets = selectUrineTargets(burn, weightKg);
  const isElectrical = burn.mechanism === 'electrical';
  const adultRange = isElectrical ? '75 a 100' : '30 a 50';
  const captionParts = [
    `${targets.map((target) => formatTrimmed(target)).join(' a ')} mL/kg/h`,
    isElectrical && 'com urina escura, até clarear',
    burn.ageColumn === 'adult' && `em geral ${adultRange}\u00A0mL/h`,
  ];
  return {
    label: 'Meta de diurese',
    caption: captionParts.filter(Boolean).join(', '),
    valueText: targets.map((target) => formatRate(target * weightKg)).join('–'),
    unit: 'mL/h',
  };
}

export function buildFluidGroup(burn: Burn, plan: FluidPlan, now: Date): DetailGroup {
  const { weightKg } = plan;
  return {
    title: 'Ringer lactato',
    // A getter, so that the deferred card formats the rows rather than the key press.
    get rows() {
      return [
        ...buildScheduleRows(plan, now),
        ...(isSmallChild(burn.ageColumn, weightKg) ? [buildMaintenanceRow(weightKg)] : []),
        buildUrineRow(burn, weightKg),
      ];
    },
    footnote: 'A fórmula é só o ponto de partida: ajuste a vazão a cada hora pela diurese.',
  };
}
