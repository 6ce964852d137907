import { ApiError, readReply, type RequestParts, routePath, UnreachableError } from "@shared/apiClient";
import type { Route, RouteInput, RouteOutput } from "@shared/routes/route";
import { API_ORIGIN } from "@/platform/apiOrigin";
import type { PickedFile } from "@/platform/pickFile";
import { tracked } from "./api";

/** A large file may take an hour, so it is silence that is timed. */
const SILENCE_MS = 120_000;

type UploadOptions<R extends Route> = Omit<RouteInput<R>, "form"> & {
  /** The share sent so far, from 0 to 1. */
  onProgress?(share: number): void;
  signal?: AbortSignal;
};

/** Through XMLHttpRequest, since fetch reports no progress, and Expo's refuses a file given by its address. */
export function upload<R extends Route & { upload: true }>(
  route: R,
  file: PickedFile,
  options: UploadOptions<R>,
): Promise<RouteOutput<R>> {
  const { onProgress, signal } = options;
  return tracked(route, async (token) => {
    const request = new XMLHttpRequest();
    const stop = (): void => request.abort();
    const form = new FormData();
    form.append("file", file.part as Blob);

    let silence = setTimeout(stop, SILENCE_MS);
    request.upload.onprogress = ({ loaded, total }) => {
      clearTimeout(silence);
      silence = setTimeout(stop, SILENCE_MS);
      if (total > 0) onProgress?.(loaded / total);
    };
    signal?.addEventListener("abort", stop);
    await new Promise((resolve) => {
      request.onloadend = resolve;
      request.open(route.method, API_ORIGIN + routePath(route, options as RequestParts));
      if (token) request.setRequestHeader("Authorization", `Bearer ${token}`);
      request.send(form);
    });
    clearTimeout(silence);
    signal?.removeEventListener("abort", stop);

    if (signal?.aborted) throw new Error("The upload was cancelled.");
    try {
      return readReply(
        route,
        request.status,
        request.getResponseHeader("Content-Type"),
        request.responseText,
      );
    } catch (error) {
      throw error instanceof ApiError ? error : new UnreachableError();
    }
  });
}
