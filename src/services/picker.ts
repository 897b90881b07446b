export type PickProblem = 'emptyFile' | 'tooLarge' | 'noSpace' | 'pickFailed';

/** The app's own copy, in the outgoing folder. The caller deletes it. */
export interface PickedFile {
  path: string;
  name: string | null;
  mimeType: string | null;
}

export type PickResult =
  | {kind: 'picked'; file: PickedFile}
  | {kind: 'cancelled'}
  | {kind: 'refused'; problem: PickProblem};

/** The system's pickers. A pick rejects if the picker itself fails. */
export interface Picker {
  pickFile(): Promise<PickResult>;
  pickMedia(): Promise<PickResult>;
  /** Deletes the copies that a pick leaves if the app is killed during it. */
  clearLeftovers(): Promise<void>;
}
