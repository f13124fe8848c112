export interface PickedFile {
  name: string;
  sizeBytes: number;
  readBytes(): Promise<Uint8Array>;
  /** Passes the file to `consume` in order, until it ends or `consume` returns false. */
  readChunks(consume: (chunk: Uint8Array) => boolean): Promise<void>;
}

/** A file in the cache directory that is written in chunks and then shared. */
export interface TemporaryFile {
  /** Appends text as UTF-8, or bytes. */
  append(chunk: string | Uint8Array): Promise<void>;
  /** Opens the share sheet and resolves when it closes, shared or dismissed. */
  share(): Promise<void>;
  remove(): Promise<void>;
}

export interface Files {
  /** Resolves to null when the user dismisses the picker. */
  pickFile(): Promise<PickedFile | null>;
  createTemporaryFile(
    fileName: string,
    mimeType: string,
  ): Promise<TemporaryFile>;
}
