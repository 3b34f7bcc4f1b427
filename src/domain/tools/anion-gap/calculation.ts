export interface Electrolytes {
  sodiumMeqL: number;
  chlorideMeqL: number;
  bicarbonateMeqL: number;
}

/** Without potassium. Returns mEq/L, which can be negative. */
export function calculateAnionGap({
  sodiumMeqL,
  chlorideMeqL,
  bicarbonateMeqL,
}: Electrolytes): number {
  return sodiumMeqL - (chlorideMeqL + bicarbonateMeqL);
}

/** Figge, 1998. */
export function correctAnionGap(anionGapMeqL: number, albuminGDl: number): number {
  return anionGapMeqL + 2.5 * (4 - albuminGDl);
}
