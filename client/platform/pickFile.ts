import { getDocumentAsync } from "expo-document-picker";

export interface PickedFile {
  name: string;
  /** In bytes. Some of Android's document providers give none. */
  size: number | undefined;
  /** For FormData: a browser's File, or the address of a file on a phone, which XMLHttpRequest reads. */
  part: Blob | { uri: string; name: string; type: string };
}

/** Asks for one file of these MIME types. Null if the chooser is closed without one. */
export async function pickFile(types: string[] = ["*/*"]): Promise<PickedFile | null> {
  const { assets } = await getDocumentAsync({ type: types, base64: false });
  if (!assets?.[0]) return null;
  const { name, size, file, uri, mimeType } = assets[0];
  // Android refuses to send a part that has no type.
  return { name, size, part: file ?? { uri, name, type: mimeType ?? "application/octet-stream" } };
}
