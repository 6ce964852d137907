import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { ApiError } from "@shared/apiClient";

/** Makes a preview of one file, paste or draft, under the admin's choices. */
export type Source<Choices, P> = (choices: Partial<Choices>) => Promise<P>;

interface Attempt<Choices, P> {
  name: string;
  source: Source<Choices, P>;
  choices: Partial<Choices>;
}

export interface PreviewSession<Choices, P> {
  /** `serial` differs for each preview, so that what was agreed about one is not carried to the next. */
  shown?: { name: string; preview: P; serial: number };
  choices: Partial<Choices>;
  busy: boolean;
  failure?: string;
  published?: string;
  open(name: string, source: Source<Choices, P>): void;
  /** Reads the same source again. A choice that is refused leaves the preview as it was. */
  choose(change: Partial<Choices>): void;
  /** Present after a failure that is not the file's fault. */
  retry?(): void;
  /** Puts the message in the preview's place. */
  finish(published: string): void;
}

const isRefusal = (error: Error): boolean => error instanceof ApiError && [413, 422].includes(error.status);

export function usePreview<Choices, P>(): PreviewSession<Choices, P> {
  const [shown, setShown] = useState<Attempt<Choices, P> & { preview: P; serial: number }>();
  const [published, setPublished] = useState<string>();
  const reading = useMutation({ mutationFn: ({ source, choices }: Attempt<Choices, P>) => source(choices) });
  const latest = reading.isPending ? reading.variables : shown;

  // TanStack calls this onSuccess for the last call only, so a slow earlier reply is dropped.
  const read = (attempt: Attempt<Choices, P>): void =>
    reading.mutate(attempt, {
      onSuccess: (preview) =>
        setShown((before) => ({ ...attempt, preview, serial: (before?.serial ?? 0) + 1 })),
    });

  return {
    shown,
    choices: latest?.choices ?? {},
    busy: reading.isPending,
    failure: reading.error?.message,
    published,
    open(name, source) {
      setPublished(undefined);
      setShown(undefined);
      read({ name, source, choices: {} });
    },
    choose(change) {
      if (latest) read({ ...latest, choices: { ...latest.choices, ...change } });
    },
    retry: reading.isError && !isRefusal(reading.error) ? () => read(reading.variables) : undefined,
    finish(message) {
      setPublished(message);
      setShown(undefined);
      reading.reset();
    },
  };
}
