import type { SqliteConnection } from '@/storage/database';

export type HapticKind = 'selection' | 'impact' | 'success';

export interface Network {
  isOnline(): Promise<boolean>;
  /** Calls listener on each change of connectivity. Returns the function that unsubscribes. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}

/** Everything that the app needs from the device or the network. An entry point supplies it. */
export interface Services {
  openSqlite(): Promise<SqliteConnection>;
  getNowMs(): number;
  createUuid(): string;
  copyText(text: string): Promise<void>;
  shareText(text: string): Promise<void>;
  playHaptic(kind: HapticKind): void;
  network: Network;
}
