import { HEAD_BYTES, type Downloaded, type DownloadOptions } from "./downloads.types";

/** A browser would wait for ever on a connection that has gone quiet. */
const STALL_MS = 30_000;

/** Files in use by this page, by name. One that could not be stored lives only here. */
const addresses = new Map<string, string>();

/** Rejects on a page served over plain http, and in some private windows. */
const openCache = async (): Promise<Cache> => caches.open("saved-media");
const cacheKey = (name: string): string => `/saved-media/${name}`;

async function fetchBlob(url: string, { signal, onProgress }: DownloadOptions): Promise<Blob> {
  const stop = new AbortController();
  const abort = (): void => stop.abort();
  signal.addEventListener("abort", abort);
  let stall = setTimeout(abort, STALL_MS);
  try {
    const { ok, status, body, headers } = await fetch(url, { signal: stop.signal, cache: "no-store" });
    if (!ok || !body) throw new Error(`The server answered ${status}`);
    let received = 0;
    const counter = new TransformStream<Uint8Array, Uint8Array>({
      transform(chunk, output) {
        clearTimeout(stall);
        stall = setTimeout(abort, STALL_MS);
        onProgress((received += chunk.length), Number(headers.get("Content-Length")));
        output.enqueue(chunk);
      },
    });
    return await new Response(body.pipeThrough(counter), { headers }).blob();
  } finally {
    clearTimeout(stall);
  }
}

export async function downloadFile(url: string, options: DownloadOptions): Promise<Downloaded> {
  const blob = await fetchBlob(url, options);
  const name = options.accept(new Uint8Array(await blob.slice(0, HEAD_BYTES).arrayBuffer()), blob.size);
  addresses.delete(name);
  try {
    await (await openCache()).put(cacheKey(name), new Response(blob));
    return { name, lasting: true };
  } catch {
    addresses.set(name, URL.createObjectURL(blob));
    return { name, lasting: false };
  }
}

/** Null if the file is no longer there. */
export async function downloadedUri(name: string): Promise<string | null> {
  if (!addresses.has(name)) {
    const blob = await openCache()
      .then(async (cache) => (await cache.match(cacheKey(name)))?.blob())
      .catch(() => undefined);
    if (blob) addresses.set(name, URL.createObjectURL(blob));
  }
  return addresses.get(name) ?? null;
}

export async function deleteDownload(name: string): Promise<void> {
  // The address is not revoked, since the file may be playing.
  addresses.delete(name);
  await openCache().then(
    (cache) => cache.delete(cacheKey(name)),
    () => undefined,
  );
}
