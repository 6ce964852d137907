export function hasMap(): boolean {
  return true;
}
