import type {Files, TemporaryFile} from '../../services/files';

export type AppendChunk = TemporaryFile['append'];

export interface FileDescription {
  fileName: string;
  mimeType: string;
  writeContent(append: AppendChunk): Promise<void>;
}

/** Writes a temporary file and opens the share sheet. The file is removed whatever the outcome. */
export async function shareFile(
  files: Files,
  {fileName, mimeType, writeContent}: FileDescription,
): Promise<void> {
  const file = await files.createTemporaryFile(fileName, mimeType);
  try {
    await writeContent(chunk => file.append(chunk));
    await file.share();
  } finally {
    await file.remove();
  }
}

export async function appendChunks(
  append: AppendChunk,
  chunks: Iterable<string | Uint8Array>,
): Promise<void> {
  for (const chunk of chunks) {
    await append(chunk);
  }
}
