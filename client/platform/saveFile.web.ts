import type { PickedFile } from "./pickFile";

/** Text, such as pasted cells, in the form of a picked file. */
export function textAsFile(name: string, text: string): PickedFile {
  const part = new File([text], name, { type: "text/plain" });
  return { name, size: part.size, part };
}

/** Saves a CSV file to the browser's downloads. */
export async function saveCsv(name: string, text: string): Promise<void> {
  const href = URL.createObjectURL(new Blob([text], { type: "text/csv" }));
  Object.assign(document.createElement("a"), { href, download: name }).click();
  // Safari reads the address some time after the click.
  setTimeout(() => URL.revokeObjectURL(href), 60_000);
}
