export interface ExportFile {
  path: string;
  /** The name that the recipient sees, with its extension. */
  fileName: string;
  mimeType: 'video/mp4' | 'image/jpeg' | 'image/png';
}

export type ExportOutcome = 'completed' | 'cancelled' | 'denied';

/** Each method rejects on failure, and leaves the file at `path` unchanged. */
export interface Export {
  shareFile(file: ExportFile): Promise<ExportOutcome>;
  saveToPhotos(file: ExportFile): Promise<ExportOutcome>;
  saveToFiles(file: ExportFile): Promise<ExportOutcome>;
}
