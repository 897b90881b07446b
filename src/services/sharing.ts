export interface SharedFile {
  path: string;
  name: string;
  mimeType: string;
}

/** Ways out of the app. Dismissing a sheet resolves like any other choice. */
export interface Sharing {
  shareText(message: string): Promise<void>;
  shareFile(file: SharedFile): Promise<void>;
  /** Copies the file to a place that the user chooses. */
  exportFile(file: SharedFile): Promise<void>;
  copyText(text: string): void;
}
