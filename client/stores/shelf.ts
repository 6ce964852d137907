import { create, type StoreApi } from "zustand";
import { isOffline, useConnectivity } from "@/lib/connectivity";
import { deviceStore } from "@/lib/deviceStore";
import { mediaUrl } from "@/lib/links";
import { deleteDownload, downloadedUri, downloadFile } from "@/platform/downloads";

export interface Published {
  id: string;
  publishedAt: string;
}

/** The item is kept with its file, so that it can be listed and opened whatever the query cache has dropped. */
export interface Copy<T> {
  item: T;
  fileName: string;
}

/** A download under way has a percentage, or null if its size is unknown. One that went wrong has a failure. */
export type Transfer = { percent: number | null; failure?: undefined } | { failure: string };

/** The items of one kind that are kept on the device with their files. */
export interface Shelf<T extends Published> {
  copies: StoreApi<Record<string, Copy<T>>>;
  transfers: StoreApi<Record<string, Transfer | undefined>>;
  /** Gives the file's address on the device, or null if it failed or was cancelled. */
  download(item: T): Promise<string | null>;
  cancel(id: string): void;
  remove(id: string): Promise<void>;
  /** The copy's address on the device, or null if there is none. */
  open(id: string): Promise<string | null>;
}

interface Kind<T> {
  name: string;
  linkOf(item: T): string;
  extensionOf(head: Uint8Array): string | null;
}

class WrongFile extends Error {}

const NOT_STORED = "This browser can't keep the file for offline use. It needs https, and enough free space.";

function explain(error: unknown, link: string): string {
  if (error instanceof WrongFile)
    return "What arrived was not the file. If this Wi-Fi has a login page, sign in there first.";
  if (isOffline(useConnectivity.getState())) return "You're offline, and this has not been downloaded.";
  return link.startsWith("/")
    ? "The download did not finish. Check your connection and free space."
    : "The download did not finish. The site that holds this file may be down, or may not allow downloads.";
}

export function createShelf<T extends Published>({ name, linkOf, extensionOf }: Kind<T>): Shelf<T> {
  const copies = deviceStore<Record<string, Copy<T>>>(name, {});
  const transfers = create<Record<string, Transfer | undefined>>(() => ({}));
  const running = new Map<string, { abort: AbortController; result: Promise<string | null> }>();
  const setTransfer = (id: string, transfer?: Transfer): void => transfers.setState({ [id]: transfer });
  const forget = (id: string): void => copies.setState(({ [id]: _forgotten, ...rest }) => rest, true);

  async function fetchCopy(item: T, signal: AbortSignal): Promise<string | null> {
    let expected = 0;
    let shown: number | null = null;
    const file = await downloadFile(mediaUrl(linkOf(item)), {
      signal,
      onProgress(received, total) {
        expected = Math.max(expected, total);
        const percent = total > 0 ? Math.min(100, Math.floor((received / total) * 100)) : null;
        if (percent !== shown) setTransfer(item.id, { percent: (shown = percent) });
      },
      accept(head, size) {
        const extension = extensionOf(head);
        if (!extension) throw new WrongFile();
        if (size < expected) throw new Error("The file was cut off");
        return `${name}-${item.id}.${extension}`;
      },
    });
    const replaced = copies.getState()[item.id]?.fileName;
    if (file.lasting) {
      copies.setState({ [item.id]: { item, fileName: file.name } });
      if (replaced && replaced !== file.name) await deleteDownload(replaced);
    }
    setTransfer(item.id, file.lasting ? undefined : { failure: NOT_STORED });
    return downloadedUri(file.name);
  }

  function start(item: T): Promise<string | null> {
    const abort = new AbortController();
    setTransfer(item.id, { percent: null });
    const result = fetchCopy(item, abort.signal)
      .catch((error: unknown) => {
        setTransfer(item.id, abort.signal.aborted ? undefined : { failure: explain(error, linkOf(item)) });
        return null;
      })
      .finally(() => running.delete(item.id));
    running.set(item.id, { abort, result });
    return result;
  }

  return {
    copies,
    transfers,
    download: (item) => running.get(item.id)?.result ?? start(item),
    cancel: (id) => running.get(id)?.abort.abort(),
    async remove(id) {
      const copy = copies.getState()[id];
      forget(id);
      setTransfer(id);
      if (copy) await deleteDownload(copy.fileName);
    },
    async open(id) {
      const copy = copies.getState()[id];
      const uri = copy ? await downloadedUri(copy.fileName) : null;
      // A browser short of space clears files without a word.
      if (copy && !uri) forget(id);
      return uri;
    },
  };
}
