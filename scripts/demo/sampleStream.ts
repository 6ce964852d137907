import fs from "node:fs";
import path from "node:path";

/*
 * The files in stream/ were made there, from the mosqueAtDusk scene saved as scene.jpg, with:
 *
 *   ffmpeg -loop 1 -framerate 10 -i scene.jpg -t 30 -pix_fmt yuv420p -c:v libx264 -profile:v baseline -crf 30 -g 100 \
 *     -vf "scale=640:360,drawtext=text='Sample broadcast  %{pts\:gmtime\:0\:%M\\\\\:%S}':x=20:y=20:fontsize=22:fontcolor=white" \
 *     -hls_time 10 -hls_playlist_type vod -hls_segment_type fmp4 sample.m3u8
 */

/** Streams cannot be uploaded, so this one is copied into a server's data folder. Returns its address. */
export function installSampleStream(dataDir: string): string {
  fs.cpSync("scripts/demo/stream", path.join(dataDir, "media", "stream"), { recursive: true });
  return "/media/stream/sample.m3u8";
}
