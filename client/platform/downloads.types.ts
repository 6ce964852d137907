/** How much of a file's start is shown to `accept`. */
export const HEAD_BYTES = 1024;

export interface DownloadOptions {
  signal: AbortSignal;
  /** The total is zero or less when the server does not give one. */
  onProgress(received: number, total: number): void;
  /** Gives the name to keep the file under, or throws to have it thrown away. */
  accept(head: Uint8Array, size: number): string;
}

export interface Downloaded {
  name: string;
  /** False if a browser could not store it, and holds it only until the page closes. */
  lasting: boolean;
}
