/** Compares by value, for the memo of a component whose props are plain JSON data. */
export function arePropsEqual<Props>(previous: Props, next: Props): boolean {
  return JSON.stringify(previous) === JSON.stringify(next);
}
