import type {PickedFile, TemporaryFile} from '../../src/services/files';
import {createPickedFile, FakeFiles} from '../../test/fakes/fakeFiles';

/** Picks with the browser's file chooser, and shares by downloading. */
export class FakeBrowserFiles extends FakeFiles {
  override pickFile(): Promise<PickedFile | null> {
    return new Promise(resolve => {
      const input = Object.assign(document.createElement('input'), {
        type: 'file',
      });
      input.oncancel = () => resolve(null);
      input.onchange = async () => {
        const [file] = input.files!;
        resolve(
          createPickedFile(file.name, new Uint8Array(await file.arrayBuffer())),
        );
      };
      input.click();
    });
  }

  override async createTemporaryFile(
    fileName: string,
    mimeType: string,
  ): Promise<TemporaryFile> {
    const file = await super.createTemporaryFile(fileName, mimeType);
    return {
      ...file,
      share: async () => {
        await file.share();
        const blob = new Blob(this.sharedFiles.at(-1)!.chunks as BlobPart[], {
          type: mimeType,
        });
        Object.assign(document.createElement('a'), {
          href: URL.createObjectURL(blob),
          download: fileName,
        }).click();
      },
    };
  }
}
