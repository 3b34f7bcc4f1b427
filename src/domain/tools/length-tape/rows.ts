import { appendUnit, formatNumber, formatTrimmed } from '@/domain/numbers/format-number';
import { describeDose } from '@/domain/resuscitation/paediatric-doses';
import type { DetailRow } from '@/domain/tool/result';

import { DOSE_STRINGS, type DoseStrings, type RowDoseId } from './dose-strings';
import { AIRWAY_DEVICES, TRACHEAL_TUBES } from './equipment';
import { formatLimits } from './strings';
import type { Zone } from './zones';

/** A dose or a device. For a drug, valueText is the volume and unit names its concentration. */
export type TapeRow = DetailRow & DoseStrings;

export type TapeItemId = RowDoseId | 'firstShocks' | 'tube' | 'airwayDevices';

export interface TapePatient {
  /** Selects the equipment. */
  zone: Zone;
  /** Drives the doses. */
  weightKg: number;
}

const LIMIT_STATUSES = {
  minimum: { label: 'Dose mínima', severity: 'warning' },
  maximum: { label: 'Máximo atingido', severity: 'warning' },
} as const;

const BLADE_LABELS = { straight: 'reta', straightOrCurved: 'reta ou curva' };

function formatDiameter(diameterMm: number): string {
  return appendUnit(formatNumber(diameterMm, 1), 'mm');
}

function formatDepth(zone: Zone): string {
  return appendUnit(formatLimits(TRACHEAL_TUBES[zone.id].depthAtLipCm), 'cm');
}

function buildDoseRow(doseId: RowDoseId, weightKg: number): TapeRow {
  const { label, note, caution } = DOSE_STRINGS[doseId];
  const { perKgText, doseText, volumeText, concentrationText, appliedLimit } = describeDose(
    doseId,
    weightKg,
  );
  const status = appliedLimit ? LIMIT_STATUSES[appliedLimit] : undefined;
  if (volumeText === null) return { label, note, status, valueText: doseText, caption: perKgText };
  return {
    label,
    note,
    caution,
    status,
    valueText: volumeText,
    unit: `de ${concentrationText}`,
    caption: appliedLimit ? `${perKgText}; usar ${doseText}` : `${perKgText} = ${doseText}`,
  };
}

function buildFirstShocksRow(weightKg: number): TapeRow {
  const first = describeDose('defibrillationFirst', weightKg);
  const second = describeDose('defibrillationSecond', weightKg);
  return {
    label: 'Desfibrilação',
    status: second.appliedLimit ? LIMIT_STATUSES[second.appliedLimit] : undefined,
    valueText: first.doseText,
    unit: `e depois ${second.doseText}`,
    caption: `${first.perKgText} e depois ${second.perKgText}`,
  };
}

/** Both tube sizes and the depth in one row, for the first rows of an arrest. */
function buildTubeRow(zone: Zone): TapeRow {
  const { cuffedMm, uncuffedMm } = TRACHEAL_TUBES[zone.id];
  return {
    label: 'Tubo com cuff',
    valueText: formatDiameter(cuffedMm),
    caption: `Sem cuff: ${formatDiameter(uncuffedMm)} · rima labial: ${formatDepth(zone)}`,
  };
}

function buildAirwayRows(zone: Zone): TapeRow[] {
  const { cuffedMm, cuffedAlternativeMm, uncuffedMm } = TRACHEAL_TUBES[zone.id];
  const { bladeSize, bladeType, laryngealMaskSize } = AIRWAY_DEVICES[zone.id];
  return [
    {
      label: 'Tubo com cuff',
      valueText: formatDiameter(cuffedMm),
      caption: cuffedAlternativeMm
        ? `Algumas tabelas indicam ${formatDiameter(cuffedAlternativeMm)}`
        : undefined,
      note: `Separe também um tubo ${formatDiameter(0.5)} menor e outro maior.`,
    },
    { label: 'Tubo sem cuff', valueText: formatDiameter(uncuffedMm) },
    {
      label: 'Fixação na rima labial',
      valueText: formatDepth(zone),
      note: 'Confirme por capnografia, ausculta e radiografia.',
    },
    { label: `Lâmina ${BLADE_LABELS[bladeType]}`, valueText: `nº ${bladeSize}` },
    { label: 'Máscara laríngea', valueText: `nº ${formatTrimmed(laryngealMaskSize)}` },
  ];
}

export function buildRows(
  itemIds: readonly TapeItemId[],
  { zone, weightKg }: TapePatient,
): TapeRow[] {
  return itemIds.flatMap((itemId) => {
    switch (itemId) {
      case 'firstShocks':
        return buildFirstShocksRow(weightKg);
      case 'tube':
        return buildTubeRow(zone);
      case 'airwayDevices':
        return buildAirwayRows(zone);
      case 'glucoseNeonate':
        return zone.color === 'grey' ? buildDoseRow(itemId, weightKg) : [];
      default:
        return buildDoseRow(itemId, weightKg);
    }
  });
}

/** Folds the caution and the note into the caption, so that they are copied and saved. */
export function convertToDetailRow({
  label,
  valueText,
  unit,
  status,
  caption,
  caution,
  note,
}: TapeRow): DetailRow {
  const remarks = [caution, note].filter(Boolean).join(' ');
  return { label, valueText, unit, status, caption: [caption, remarks].filter(Boolean).join('. ') };
}
