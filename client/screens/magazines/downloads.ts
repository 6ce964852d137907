import type { Magazine } from "@shared/schemas/publication";
import { deviceStore } from "@/lib/deviceStore";
import { pdfExtension } from "@/lib/fileSignatures";
import { createShelf } from "@/stores/shelf";

export const magazineShelf = createShelf<Magazine>({
  name: "savedMagazines",
  linkOf: (magazine) => magazine.pdfUrl,
  extensionOf: pdfExtension,
});

/** The last page read, by issue id. */
export const useLastPages = deviceStore<Record<string, number>>("lastPages", {});

/** An issue's file on the device, downloaded if need be. An older copy serves when a new file cannot be had. */
export async function issueFile(magazine: Magazine): Promise<string | null> {
  const kept = await magazineShelf.open(magazine.id);
  const isCurrent = magazineShelf.copies.getState()[magazine.id]?.item.pdfUrl === magazine.pdfUrl;
  return isCurrent ? kept : ((await magazineShelf.download(magazine)) ?? kept);
}
