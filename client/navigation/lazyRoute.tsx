import type { ComponentType } from "react";
import { type Deferred, deferred } from "@/components/deferred";
import { ScreenFrame } from "@/components/Screen";
import type { ScreenProps, StackParams, TabParams } from "./types";

type Name = keyof (StackParams & TabParams);

export interface LazyRoute<N extends Name> {
  path: string;
  /** For the browser's tab, and the header while the screen's code loads. */
  title: string;
  screen: Deferred<ScreenProps<N>>;
}

export type LazyRoutes<Params> = { [N in keyof Params & Name]: LazyRoute<N> };

export function lazyRoute<N extends Name>(
  path: string,
  title: string,
  load: () => Promise<ComponentType<ScreenProps<N>>>,
): LazyRoute<N> {
  return {
    path,
    title,
    screen: deferred(load, { frame: (content) => <ScreenFrame title={title}>{content}</ScreenFrame> }),
  };
}
