/** The accepted values of each setting. The first is its default. */
export const SETTING_OPTIONS = {
  units: ['conventional', 'si'],
  gfrDefault: ['ckd-epi', 'mdrd', 'cockcroft-gault'],
  theme: ['system', 'light', 'dark'],
  haptics: [true, false],
  analytics: [false, true],
  hasAcceptedDisclaimer: [false, true],
} as const;

export type Settings = {
  [Key in keyof typeof SETTING_OPTIONS]: (typeof SETTING_OPTIONS)[Key][number];
};

function findOption<Value>(
  options: readonly [Value, ...Value[]],
  storedValue: string | undefined,
): Value {
  return options.find((option) => String(option) === storedValue) ?? options[0];
}

/** Reads stored, where a missing or unknown value takes the setting's default. */
export function parseSettings(stored: Readonly<Record<string, string>>): Settings {
  return {
    units: findOption(SETTING_OPTIONS.units, stored.units),
    gfrDefault: findOption(SETTING_OPTIONS.gfrDefault, stored.gfrDefault),
    theme: findOption(SETTING_OPTIONS.theme, stored.theme),
    haptics: findOption(SETTING_OPTIONS.haptics, stored.haptics),
    analytics: findOption(SETTING_OPTIONS.analytics, stored.analytics),
    hasAcceptedDisclaimer: findOption(
      SETTING_OPTIONS.hasAcceptedDisclaimer,
      stored.hasAcceptedDisclaimer,
    ),
  };
}
