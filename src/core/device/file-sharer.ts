export interface TextFile {
  /** Includes the extension, such as `clients.csv`. */
  name: string;
  mimeType: string;
  /** Written as UTF-8. */
  content: string;
}

export interface FileSharer {
  /** Opens the system's share sheet. The system does not report whether the user shared the file. */
  shareTextFile(file: TextFile): Promise<void>;
}
