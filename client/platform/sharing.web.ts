export async function copyText(text: string): Promise<void> {
  await navigator.clipboard.writeText(text);
}

/** Many desktop browsers have no share sheet, and there the words and the link are copied. */
export async function sharePage(words: string, path: string): Promise<"shared" | "copied"> {
  const url = location.origin + path;
  if (!navigator.share) return copyText(`${words}\n${url}`).then(() => "copied");
  // Closing the sheet rejects, and is no failure.
  await navigator.share({ text: words, url }).catch((error: Error) => {
    if (error.name !== "AbortError") throw error;
  });
  return "shared";
}
