import type {Unsubscribe} from './system';

export interface ServiceRecord {
  name: string;
  txt: Record<string, string>;
}

export interface BrowseListener {
  /** Anyone on the network can publish, so `record` is unchecked. */
  onFound(record: unknown, address: string | null): void;
  onLost(name: string): void;
  onDenied(): void;
}

/** Bonjour on the local network. */
export interface Discovery {
  /** May show the system's local-network prompt. */
  isAllowed(): Promise<boolean>;
  /** Replaces this device's record, or withdraws it. */
  publish(record: ServiceRecord | null): void;
  browse(listener: BrowseListener): Unsubscribe;
}
