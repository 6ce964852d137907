import type { ReactElement, ReactNode } from "react";
import { ApiError, UnreachableError } from "@shared/apiClient";
import { Spinner } from "./Loading";
import { StateMessage } from "./StateMessage";

/** The part of a TanStack Query result that is drawn. */
export interface Loadable<T> {
  data: T | undefined;
  error: Error | null;
  refetch(): unknown;
}

export function LoadFailure({
  error,
  onRetry,
  compact,
}: {
  error: Error;
  onRetry(): void;
  compact?: boolean;
}): ReactElement {
  const unreachable = error instanceof UnreachableError;
  return (
    <StateMessage
      compact={compact}
      icon={unreachable ? "cloud-offline-outline" : "alert-circle-outline"}
      tone={unreachable ? "gold" : "danger"}
      message={error.message}
      action={{ label: "Retry", onPress: onRetry }}
    />
  );
}

interface Props<T> {
  query: Loadable<T>;
  /** Shown while loading, in place of the spinner. */
  skeleton?: ReactNode;
  compact?: boolean;
  children(data: T): ReactNode;
}

/** Cached data outranks a failed refresh, unless the server says that the item is gone. */
export function QueryView<T>({
  query: { data, error, refetch },
  skeleton,
  compact,
  children,
}: Props<T>): ReactNode {
  if (error instanceof ApiError && error.status === 404) {
    return (
      <StateMessage compact={compact} icon="archive-outline" tone="gold" message="No longer available" />
    );
  }
  if (data !== undefined) return children(data);
  if (error) return <LoadFailure error={error} compact={compact} onRetry={() => void refetch()} />;
  return skeleton ?? <Spinner />;
}
