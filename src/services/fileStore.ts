export interface OpenFile {
  size: number;
  /** Gives exactly `length` bytes, or rejects. */
  read(offset: number, length: number): Promise<Uint8Array>;
}

/** Paths are absolute and raw: no scheme and no percent-encoding. */
export interface FileStore {
  /** The folder that the system's file browser shows. */
  readonly receivedFolder: string;
  /** On the received folder's volume, so that a move is a rename. */
  readonly stagingFolder: string;
  /** Holds the app's copies of what is about to be sent. */
  readonly outgoingFolder: string;
  /** Starts an empty file, and its folder if that is missing. */
  create(path: string): Promise<void>;
  /** Appends one piece. */
  put(path: string, bytes: Uint8Array): Promise<void>;
  open(path: string): Promise<OpenFile>;
  readText(path: string): Promise<string>;
  exists(path: string): Promise<boolean>;
  /** Does nothing if the file is missing. */
  delete(path: string): Promise<void>;
  /** May overwrite `to`, so check that it is free first. */
  move(from: string, to: string): Promise<void>;
  /** Names only. Android leaves out files from an earlier install. */
  list(folder: string): Promise<string[]>;
  freeBytes(): Promise<number>;
  /** What an `Image` needs in order to show the file. */
  uriOf(path: string): string;
}
