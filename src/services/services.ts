import type { SqliteConnection } from '@/storage/database';

import type { AlertServices } from './alerts';
import type { LabelServices } from './labels';
import type { StatsServices } from './stats';

export type HapticKind = 'selection' | 'impact' | 'success';

export interface Network {
  isOnline(): Promise<boolean>;
  /** Calls listener on each change of connectivity. Returns the function that unsubscribes. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}

/** Everything that the app needs from the device or the network. An entry point supplies it. */
export interface Services extends AlertServices, LabelServices, StatsServices {
  openSqlite(): Promise<SqliteConnection>;
  getNowMs(): number;
  createUuid(): string;
  copyText(text: string): Promise<void>;
  shareText(text: string): Promise<void>;
  playHaptic(kind: HapticKind): void;
  /** Keeps the screen on until the returned function is called. Each caller uses its own tag. */
  keepScreenAwake(tag: string): () => void;
  network: Network;
}
