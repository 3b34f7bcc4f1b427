import type { Range } from '@/domain/resuscitation/dose-rules';

import type { ZoneId } from './zones';

interface TrachealTube {
  /** Internal diameters. */
  uncuffedMm: number;
  cuffedMm: number;
  /** The cuffed size on the charts that disagree with the age formula. */
  cuffedAlternativeMm?: number;
  depthAtLipCm: Range;
}

interface AirwayDevices {
  bladeSize: number;
  bladeType: 'straight' | 'straightOrCurved';
  laryngealMaskSize: number;
}

/** Sources of both tables: docs/clinical/paediatric-emergency.md. */
export const TRACHEAL_TUBES: Record<ZoneId, TrachealTube> = {
  grey3: { uncuffedMm: 3.5, cuffedMm: 3, depthAtLipCm: [9, 9.5] },
  grey4: { uncuffedMm: 3.5, cuffedMm: 3, depthAtLipCm: [9.5, 10] },
  grey5: { uncuffedMm: 3.5, cuffedMm: 3, depthAtLipCm: [10, 10.5] },
  pink: { uncuffedMm: 3.5, cuffedMm: 3, depthAtLipCm: [10.5, 11] },
  red: { uncuffedMm: 3.5, cuffedMm: 3, depthAtLipCm: [10.5, 11] },
  purple: { uncuffedMm: 4, cuffedMm: 3.5, depthAtLipCm: [11, 12] },
  yellow: { uncuffedMm: 4.5, cuffedMm: 4, depthAtLipCm: [12.5, 13.5] },
  white: { uncuffedMm: 5, cuffedMm: 4.5, depthAtLipCm: [14, 15] },
  blue: { uncuffedMm: 5.5, cuffedMm: 5, depthAtLipCm: [15.5, 16.5] },
  orange: { uncuffedMm: 6, cuffedMm: 5.5, cuffedAlternativeMm: 6, depthAtLipCm: [17, 18] },
  green: { uncuffedMm: 6.5, cuffedMm: 6, cuffedAlternativeMm: 6.5, depthAtLipCm: [18.5, 19.5] },
};

export const AIRWAY_DEVICES: Record<ZoneId, AirwayDevices> = {
  grey3: { bladeSize: 1, bladeType: 'straight', laryngealMaskSize: 1 },
  grey4: { bladeSize: 1, bladeType: 'straight', laryngealMaskSize: 1 },
  grey5: { bladeSize: 1, bladeType: 'straight', laryngealMaskSize: 1 },
  pink: { bladeSize: 1, bladeType: 'straight', laryngealMaskSize: 1.5 },
  red: { bladeSize: 1, bladeType: 'straight', laryngealMaskSize: 1.5 },
  purple: { bladeSize: 1, bladeType: 'straight', laryngealMaskSize: 2 },
  yellow: { bladeSize: 2, bladeType: 'straight', laryngealMaskSize: 2 },
  white: { bladeSize: 2, bladeType: 'straight', laryngealMaskSize: 2 },
  blue: { bladeSize: 2, bladeType: 'straightOrCurved', laryngealMaskSize: 2.5 },
  orange: { bladeSize: 2, bladeType: 'straightOrCurved', laryngealMaskSize: 2.5 },
  green: { bladeSize: 3, bladeType: 'straightOrCurved', laryngealMaskSize: 3 },
};
