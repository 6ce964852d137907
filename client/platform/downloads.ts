import { Directory, File, Paths } from "expo-file-system";
import { HEAD_BYTES, type Downloaded, type DownloadOptions } from "./downloads.types";

// Callers keep only names, because iOS moves the app's folders when it is updated.
const folder = (): Directory => new Directory(Paths.document, "downloads");

let downloadCount = 0;

export async function downloadFile(
  url: string,
  { signal, onProgress, accept }: DownloadOptions,
): Promise<Downloaded> {
  // In the cache folder until it is whole, where the system clears whatever a crash leaves.
  const file = new File(Paths.cache, `download-${downloadCount++}`);
  try {
    await File.downloadFileAsync(url, file, {
      signal,
      idempotent: true,
      onProgress: ({ bytesWritten, totalBytes }) => onProgress(bytesWritten, totalBytes),
    });
    const handle = file.open();
    const head = handle.readBytes(Math.min(HEAD_BYTES, file.size));
    handle.close();
    const name = accept(head, file.size);
    folder().create({ idempotent: true });
    await file.move(new File(folder(), name), { overwrite: true });
    return { name, lasting: true };
  } catch (error) {
    if (file.exists) file.delete();
    throw error;
  }
}

/** Null if the file is no longer there. */
export async function downloadedUri(name: string): Promise<string | null> {
  const file = new File(folder(), name);
  return file.exists ? file.uri : null;
}

export async function deleteDownload(name: string): Promise<void> {
  const file = new File(folder(), name);
  if (file.exists) file.delete();
}
