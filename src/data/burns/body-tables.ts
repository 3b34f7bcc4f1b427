/** The Lund-Browder columns, named after the first year of age that each covers. */
export const AGE_COLUMNS = ['0', '1', '5', '10', '15', 'adult'] as const;
export const DRAWING_SIZE = { width: 220, height: 440 };

export type AgeColumn = (typeof AGE_COLUMNS)[number];
export type BodyFigure = 'infant' | 'child' | 'adult';
export type BodyView = 'front' | 'back';

export interface BodyRegion {
  /** `${view}.${partId}`. Part of the stored format. */
  id: string;
  view: BodyView;
  partId: string;
  label: string;
  percentByAge: Record<AgeColumn, number>;
}

export interface Point {
  x: number;
  y: number;
}

export interface BodyShape {
  partId: string;
  pathData: string;
  /** The path as a polygon, for hit testing. */
  outline: Point[];
}

export interface BodyDrawing {
  shapes: BodyShape[];
  detailsPathData: string;
}

export function loadBodyRegions(): BodyRegion[] {
  return require('./lund-browder.json');
}

export function loadBodyDrawings(): Record<BodyFigure, Record<BodyView, BodyDrawing>> {
  return require('./body-drawings.json');
}
