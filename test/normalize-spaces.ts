/** Copies a JSON value with its no-break spaces made plain, so that expected text stays readable. */
export function normalizeSpaces(value) {
  return JSON.parse(JSON.stringify(value).replaceAll('\u00A0', ' '));
}
