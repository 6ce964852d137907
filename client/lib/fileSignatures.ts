// What a download's first bytes show it to be. A Wi-Fi login page answers any address with 200 and some text.

/** iOS chooses how to read a local file by its extension. Whatever has none of these marks is taken for MP3. */
const AUDIO_MARKS: [extension: string, mark: RegExp][] = [
  ["m4a", /^[^]{4}ftyp/],
  ["wav", /^RIFF/],
  ["flac", /^fLaC/],
  ["ogg", /^OggS/],
  ["aac", /^\xff[\xf0\xf1\xf8\xf9]/],
];

/** Text has no byte below a tab, and the start of an audio file always has. */
const TAB = 9;

/** Null if it is not audio. */
export function audioExtension(head: Uint8Array): string | null {
  if (!head.some((byte) => byte < TAB)) return null;
  const start = String.fromCharCode(...head);
  return AUDIO_MARKS.find(([, mark]) => mark.test(start))?.[0] ?? "mp3";
}

/** Null if it is not a PDF. Readers allow a little to come before the mark. */
export function pdfExtension(head: Uint8Array): string | null {
  return String.fromCharCode(...head).includes("%PDF-") ? "pdf" : null;
}
