export function NowPlayingBar(): null {
  return null;
}
