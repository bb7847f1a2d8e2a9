import type { FilePickResult, FileTransfer, JsonFile } from '@/shared/platform';

export class FakeFileTransfer implements FileTransfer {
  readonly savedFiles: JsonFile[] = [];
  /** Shared files stay here until `deleteCachedFiles`. */
  cachedFiles: JsonFile[] = [];
  /** The content of the file that the user picks. */
  pickedContent = '';
  /** How each system dialog ends. `pending` never resolves. */
  outcome: 'completed' | 'cancelled' | 'failed' | 'pending' = 'completed';

  async shareFile(file: JsonFile): Promise<void> {
    await this.showDialog();
    this.cachedFiles.push(file);
  }

  async saveFile(file: JsonFile): Promise<'saved' | 'cancelled'> {
    if (!(await this.showDialog())) {
      return 'cancelled';
    }
    this.savedFiles.push(file);
    return 'saved';
  }

  async pickFile(maxBytes: number): Promise<FilePickResult> {
    if (!(await this.showDialog())) {
      return { status: 'cancelled' };
    }
    const content = this.pickedContent;
    return new TextEncoder().encode(content).length > maxBytes
      ? { status: 'tooLarge' }
      : { status: 'picked', content };
  }

  async deleteCachedFiles(): Promise<void> {
    this.cachedFiles = [];
  }

  /** Resolves to true when the user completes the dialog. */
  private async showDialog(): Promise<boolean> {
    if (this.outcome === 'failed') {
      throw new Error('Simulated file system failure');
    }
    return this.outcome === 'pending' ? new Promise(() => undefined) : this.outcome === 'completed';
  }
}
