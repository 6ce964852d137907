import type { CSSProperties, ReactElement } from "react";
import type { CoverImageProps } from "./types";

/** A browser caches and decodes pictures itself, which keeps expo-image out of the first download. */
export function CoverImage({ uri, onError }: CoverImageProps): ReactElement {
  return (
    <img src={uri} alt="" loading="lazy" decoding="async" draggable={false} onError={onError} style={FILL} />
  );
}

const FILL: CSSProperties = { position: "absolute", width: "100%", height: "100%", objectFit: "cover" };
