import { type ComponentType, type ReactElement, type ReactNode, useEffect } from "react";
import { create } from "zustand";
import { UnreachableError } from "@shared/apiClient";
import { Spinner } from "./Loading";
import { LoadFailure } from "./QueryView";

export type Deferred<P> = ComponentType<P> & { preload(): Promise<void> };

interface Options<P> {
  /** Holds the place while the code loads, in place of the spinner. */
  placeholder?(props: P): ReactNode;
  /** Wraps the placeholder and the failure. */
  frame?(content: ReactNode): ReactElement;
  compact?: boolean;
}

/**
 * A component whose code is fetched when first needed. Unlike React.lazy it can retry a failed download,
 * and it appears as soon as the code does, where Suspense would hold its fallback for 300 ms.
 */
export function deferred<P extends object>(
  load: () => Promise<ComponentType<P>>,
  options: Options<P> = {},
): Deferred<P> {
  const useCode = create<{ Loaded?: ComponentType<P>; failed?: boolean }>(() => ({}));

  async function preload(): Promise<void> {
    if (useCode.getState().Loaded) return;
    useCode.setState({ failed: false });
    useCode.setState(
      await load().then(
        (Loaded) => ({ Loaded }),
        () => ({ failed: true }),
      ),
    );
  }

  function DeferredComponent(props: P): ReactNode {
    const { Loaded, failed } = useCode();
    useEffect(() => void preload(), []);
    if (Loaded) return <Loaded {...props} />;
    const content = failed ? (
      <LoadFailure error={new UnreachableError()} compact={options.compact} onRetry={() => void preload()} />
    ) : options.placeholder ? (
      options.placeholder(props)
    ) : (
      <Spinner />
    );
    return options.frame?.(content) ?? content;
  }

  return Object.assign(DeferredComponent, { preload });
}
