export const PATIENT_GROUPS = ['adult', 'child'] as const;
type PatientGroup = (typeof PATIENT_GROUPS)[number];

export interface Patient {
  /** Null until the user chooses. */
  group: PatientGroup | null;
  /** Only a child has one. */
  weightKg: number | null;
}

export const UNKNOWN_PATIENT: Patient = { group: null, weightKg: null };

/** Part of the stored format. The app logs `cycleEnd` and `abandoned`; the user logs the rest. */
export const CODE_EVENT_TYPES = [
  'shock',
  'adrenaline',
  'amiodarone',
  'rosc',
  'rearrest',
  'note',
  'cycleEnd',
  'abandoned',
] as const;
export type CodeEventType = (typeof CODE_EVENT_TYPES)[number];

export interface CodeEvent {
  type: CodeEventType;
  /** Time since the start of the log, a whole number of seconds. */
  elapsedMs: number;
  /** The user's words in a `note`; empty in every other type. */
  text: string;
}

/** The record of one resuscitation (a "code"). */
export interface CodeLog {
  id: string;
  startedAtMs: number;
  /** Null while the code is running. */
  endedAtMs: number | null;
  patient: Patient;
  /** Oldest first. */
  events: readonly CodeEvent[];
  note: string;
}

export type EndedCodeLog = CodeLog & { endedAtMs: number };

export function hasEnded(log: CodeLog): log is EndedCodeLog {
  return log.endedAtMs !== null;
}

export function isUserEvent({ type }: CodeEvent): boolean {
  return type !== 'cycleEnd' && type !== 'abandoned';
}

export function countEvents(events: readonly CodeEvent[], type: CodeEventType): number {
  return events.filter((event) => event.type === type).length;
}

/** True when circulation has returned and no new arrest has followed. */
export function hasRosc(events: readonly CodeEvent[]): boolean {
  return countEvents(events, 'rosc') > countEvents(events, 'rearrest');
}

/** True when the log was left open, so that its end is only the time of its last event. */
export function isAbandoned(events: readonly CodeEvent[]): boolean {
  return events.at(-1)?.type === 'abandoned';
}
