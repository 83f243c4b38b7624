import type { Export, ExportFile, ExportOutcome } from '@/device/Export';

export class FakeExport implements Export {
  readonly exports: { destination: keyof Export; file: ExportFile }[] = [];

  /** An `Error` makes every export reject. */
  constructor(public outcome: ExportOutcome | Error = 'completed') {}

  shareFile = (file: ExportFile) => this.recordExport('shareFile', file);
  saveToPhotos = (file: ExportFile) => this.recordExport('saveToPhotos', file);
  saveToFiles = (file: ExportFile) => this.recordExport('saveToFiles', file);

  private async recordExport(destination: keyof Export, file: ExportFile): Promise<ExportOutcome> {
    if (this.outcome instanceof Error) throw this.outcome;
    if (this.outcome === 'completed') this.exports.push({ destination, file });
    return this.outcome;
  }
}
