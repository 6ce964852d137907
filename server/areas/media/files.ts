import express, { type RequestHandler } from "express";
import type { Config } from "../../config";

/** Uploaded files never change, and are sandboxed so that none can run as a page. */
export function serveMedia({ mediaDir }: Config): RequestHandler {
  return express.static(mediaDir, {
    immutable: true,
    maxAge: "1y",
    index: false,
    redirect: false,
    fallthrough: false,
    setHeaders: (response) => {
      response.setHeader("Content-Security-Policy", "sandbox; default-src 'none'");
      response.setHeader("Cross-Origin-Resource-Policy", "cross-origin");
    },
  });
}
