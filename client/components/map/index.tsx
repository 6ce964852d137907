import { View } from "react-native";
import { deferred } from "../deferred";
import { Skeleton } from "../Loading";
import type { MapProps } from "./types";

export type { Origin, Pin } from "./types";

/** Fills its parent, and loads its code when first shown. Show it only where `hasMap()`. */
export const LazyMap = deferred<MapProps>(async () => (await import("./PinMap")).PinMap, {
  compact: true,
  placeholder: () => <Skeleton height="100%" />,
  frame: (content) => <View style={{ flex: 1 }}>{content}</View>,
});
