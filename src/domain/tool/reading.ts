/** One input after parsing and validation. An empty input has neither value nor error. */
export interface Reading<Value = unknown> {
  value?: Value;
  error?: string;
  /** Whether more typing can still remove error. */
  isUnfinished?: boolean;
  caution?: string;
  /** The label of another unit in which the typed text is valid. */
  suggestedUnitLabel?: string;
}
