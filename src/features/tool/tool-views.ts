import type { ComponentType, ReactNode } from 'react';

/** A tool's own components. Each reads the form through the hooks in session-context.ts. */
export interface ToolViews {
  /** Wraps the screen, for state that the tool's components share. */
  Provider?: ComponentType<{ children: ReactNode }>;
  /** Pinned under the result card. */
  Toolbar?: ComponentType;
  /** Replace the standard field of an input, by input key. A custom input must have one. */
  fields?: Readonly<Record<string, ComponentType>>;
  /** Replace the action bar while the input with that key is active. */
  editors?: Readonly<Record<string, ComponentType>>;
  /** Replaces the standard cards of secondary results. It is shown in every state of the form. */
  Output?: ComponentType;
}
