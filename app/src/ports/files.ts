/**
 * Each picker resolves to null when it is dismissed. What it gives is for uploading: on a phone,
 * a file has no `text()` or `arrayBuffer()`.
 */
export interface Files {
  pickPhoto: () => Promise<File | null>;
  pickSpreadsheet: () => Promise<File | null>;
  /** Downloads in a browser, and opens the share sheet on a phone. */
  save: (file: File) => Promise<void>;
  /** Deletes the copies that a phone made for its share sheet. */
  clear?: () => Promise<void>;
}
