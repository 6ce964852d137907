import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import type { PickedFile } from "./pickFile";

function written(name: string, text: string): File {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(text);
  return file;
}

/** Text, such as pasted cells, in the form of a picked file. */
export function textAsFile(name: string, text: string): PickedFile {
  const { uri, size } = written(name, text);
  return { name, size, part: { uri, name, type: "text/plain" } };
}

/** Hands a CSV file to the share sheet. */
export async function saveCsv(name: string, text: string): Promise<void> {
  await shareAsync(written(name, text).uri, {
    mimeType: "text/csv",
    UTI: "public.comma-separated-values-text",
  });
}
