export interface PickedFile {
  name: string;
  sizeBytes: number;
  readText(): Promise<string>;
}

export interface Files {
  /** Writes `parts` as one file and opens the share or save sheet. */
  share(fileName: string, parts: readonly string[]): Promise<void>;
  /** Deletes the copy that `share` left on the phone. */
  discardShared(): Promise<void>;
  /** Null when the user backs out. */
  pick(): Promise<PickedFile | null>;
}
