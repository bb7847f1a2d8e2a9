import type { FilePickResult, JsonFile } from '@/shared/platform';
import { FakeFileTransfer } from '@test/fakes/FakeFileTransfer';

function downloadFile({ fileName, content }: JsonFile): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content], { type: 'application/json' }));
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}

function chooseFile(): Promise<File | undefined> {
  return new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.addEventListener('change', () => resolve(input.files?.[0]));
    input.addEventListener('cancel', () => resolve(undefined));
    input.click();
  });
}

/** Exports as a download and imports from a file input. */
export class BrowserFileTransfer extends FakeFileTransfer {
  async shareFile(file: JsonFile): Promise<void> {
    await super.shareFile(file);
    downloadFile(file);
  }

  async saveFile(file: JsonFile): Promise<'saved'> {
    await super.saveFile(file);
    downloadFile(file);
    return 'saved';
  }

  async pickFile(maxBytes: number): Promise<FilePickResult> {
    const file = await chooseFile();
    if (!file) {
      return { status: 'cancelled' };
    }
    // Like the phone's reader, the decoder rejects bytes that are not UTF-8.
    this.pickedContent = new TextDecoder('utf-8', { fatal: true }).decode(await file.arrayBuffer());
    return super.pickFile(maxBytes);
  }
}
