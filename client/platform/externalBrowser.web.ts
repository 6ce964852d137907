export async function openExternally(url: string): Promise<void> {
  window.open(url, "_blank", "noopener");
}
