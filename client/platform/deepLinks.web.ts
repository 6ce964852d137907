// React Navigation reads the address bar by itself.
export const LINK_PREFIXES: string[] = [];

export function launchLink(): string | null {
  return null;
}
