interface ExportFile {
  name: string;
  mimeType: 'text/csv' | 'application/zip';
  /** A string is written as UTF-8. */
  content: string | Uint8Array;
}

/** Each share call resolves when the share sheet closes, whether or not the driver sent the file. */
interface FileSharing {
  shareFile(file: ExportFile): Promise<void>;
  /** Renders `html` on A4 pages, and shares it as `<baseName>.pdf`. */
  sharePdf(baseName: string, html: string): Promise<void>;
  /** Deletes the copies that sharing left on this phone. */
  deleteSharedFiles(): Promise<void>;
}

export interface BooksPorts {
  fileSharing: FileSharing;
}
