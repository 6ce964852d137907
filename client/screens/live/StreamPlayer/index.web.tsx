import { type ReactElement, useEffect, useRef } from "react";
import type { StreamPlayerProps } from "./types";

/** Gives the video its stream, through hls.js in a browser that cannot read HLS by itself. */
async function attach(
  video: HTMLVideoElement,
  uri: string,
  signal: AbortSignal,
  fail: () => void,
): Promise<void> {
  if (video.canPlayType("application/vnd.apple.mpegurl") || !/\.m3u8/i.test(uri))
    return void (video.src = uri);
  const { default: Hls } = await import("hls.js");
  if (signal.aborted) return;
  const hls = new Hls();
  signal.addEventListener("abort", () => hls.destroy());
  hls.on(Hls.Events.ERROR, (_event, { fatal }) => fatal && fail());
  hls.loadSource(uri);
  hls.attachMedia(video);
}

/** The browser's own player: expo-video's web version can be given neither hls.js nor a refusal to autoplay. */
export function StreamPlayer({ uri, onPhase }: StreamPlayerProps): ReactElement {
  const element = useRef<HTMLVideoElement>(null);
  useEffect(() => {
    const video = element.current;
    if (!video) return;
    const mounted = new AbortController();
    const fail = (): void => onPhase("failed");
    // A browser that wants a tap first may load nothing until it gets one, and that is no stall.
    const refused = ({ name }: Error): void => {
      if (name === "NotAllowedError" && !video.error) onPhase("ready");
    };
    attach(video, uri, mounted.signal, fail).then(
      () => (mounted.signal.aborted ? undefined : video.play().catch(refused)),
      fail,
    );
    return () => {
      mounted.abort();
      video.removeAttribute("src");
      video.load();
    };
  }, [uri, onPhase]);
  return (
    <video
      ref={element}
      aria-label="Live broadcast"
      controls
      playsInline
      onWaiting={() => onPhase("waiting")}
      onCanPlay={() => onPhase("ready")}
      onPlaying={() => onPhase("ready")}
      onError={() => onPhase("failed")}
      style={{ position: "absolute", width: "100%", height: "100%" }}
    />
  );
}
