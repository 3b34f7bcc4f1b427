/** The usual simplification of Payne, 1973. Returns mg/dL. */
export function correctCalcium(calciumMgDl: number, albuminGDl: number): number {
  return calciumMgDl + 0.8 * (4 - albuminGDl);
}
