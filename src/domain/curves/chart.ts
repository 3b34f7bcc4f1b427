import type { Severity } from '@/domain/tool/bands';
import type { CustomInput } from '@/domain/tool/inputs';

/** Maps a position on the x axis to a value on the y axis. */
export type CurveFunction = (x: number) => number;

export interface ChartCurve {
  /** At most three characters, drawn at the end of the curve. */
  label: string;
  /** Explains label in a legend. */
  name?: string;
  /** `normal` marks the median. */
  severity: Severity;
  isDashed?: boolean;
  getValue: CurveFunction;
}

export interface AxisRange {
  min: number;
  max: number;
  tickInterval: number;
}

/** Reference curves in the units that the user sees. It holds no measurement. */
export interface Chart {
  xAxis: AxisRange & {
    title: string;
    /** A drag reads the curves at multiples of this. */
    readoutInterval: number;
    formatValue: (x: number) => string;
  };
  yAxis: { title: string; unitLabel: string; decimals: number };
  /** From the lowest to the highest. */
  curves: readonly ChartCurve[];
  /** The limits of the shaded area. */
  normalRange: readonly [CurveFunction, CurveFunction];
}

export interface ChartPoint {
  x: number;
  y: number;
  label: string;
}

/** Holds no value. It gives the chart a position in the form, above the rarely used inputs. */
export const CHART_INPUT = {
  kind: 'custom',
  label: 'Gráfico',
  isOptional: true,
  parseEntry: () => undefined,
  describeValue: () => '',
} as const satisfies CustomInput<undefined>;
