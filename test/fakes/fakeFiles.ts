import type {Files, PickedFile, TemporaryFile} from '../../src/services/files';

export interface SharedFile {
  fileName: string;
  mimeType: string;
  chunks: Uint8Array[];
}

const READ_CHUNK_BYTES = 4_096;

export function createPickedFile(name: string, bytes: Uint8Array): PickedFile {
  return {
    name,
    sizeBytes: bytes.length,
    readBytes: async () => bytes,
    async readChunks(consume) {
      let position = 0;
      while (
        position < bytes.length &&
        consume(bytes.subarray(position, position + READ_CHUNK_BYTES))
      ) {
        position += READ_CHUNK_BYTES;
      }
    },
  };
}

export class FakeFiles implements Files {
  /** What the picker returns; null dismisses it. */
  pickedFile: PickedFile | null = null;
  readonly sharedFiles: SharedFile[] = [];
  readonly temporaryFiles = new Set<SharedFile>();

  async pickFile(): Promise<PickedFile | null> {
    return this.pickedFile;
  }

  async createTemporaryFile(
    fileName: string,
    mimeType: string,
  ): Promise<TemporaryFile> {
    const file: SharedFile = {fileName, mimeType, chunks: []};
    this.temporaryFiles.add(file);
    return {
      append: async chunk => {
        file.chunks.push(
          typeof chunk === 'string' ? new TextEncoder().encode(chunk) : chunk,
        );
      },
      share: async () => {
        this.sharedFiles.push(file);
      },
      remove: async () => {
        this.temporaryFiles.delete(file);
      },
    };
  }
}
