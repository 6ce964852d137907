import type * as PdfJs from "pdfjs-dist";
import { version } from "pdfjs-dist/package.json";

/** Where the build copies pdf.js. It is loaded from there as it is, not bundled. */
const FOLDER = `/pdfjs/${version}`;

interface Library {
  pdfJs: typeof PdfJs;
  /** One for the life of the page, so that reopening an issue needs no connection. */
  worker: PdfJs.PDFWorker;
}

let library: Promise<Library> | undefined;
let attempts = 0;

async function loadLibrary(): Promise<Library> {
  // Browsers remember a failed import by its address, fragment included.
  const fragment = `#${attempts++}`;
  const pdfJs: typeof PdfJs = await import(/* @metro-ignore */ `${FOLDER}/pdf.min.mjs${fragment}`);
  pdfJs.GlobalWorkerOptions.workerSrc = `${FOLDER}/pdf.worker.min.mjs${fragment}`;
  const worker = new pdfJs.PDFWorker();
  await worker.promise;
  return { pdfJs, worker };
}

export async function openPdf(uri: string): Promise<PdfJs.PDFDocumentProxy> {
  const { pdfJs, worker } = await (library ??= loadLibrary()).catch((error: unknown) => {
    library = undefined;
    throw error;
  });
  return pdfJs.getDocument({
    url: uri,
    worker,
    isEvalSupported: false,
    cMapUrl: `${FOLDER}/cmaps/`,
    iccUrl: `${FOLDER}/iccs/`,
    standardFontDataUrl: `${FOLDER}/standard_fonts/`,
    wasmUrl: `${FOLDER}/wasm/`,
  }).promise;
}

/** Twice the screen's sharpness leaves room to pinch in. More than that, and browsers shrink it raggedly. */
const SHARPNESS = 2;
/** Within the canvas size that iPhones allow. */
const LONGEST_SIDE_PX = 3200;

/** A page as a canvas that holds the page's words for screen readers. */
export async function drawPage(
  pdf: PdfJs.PDFDocumentProxy,
  number: number,
  shownWidth: number,
  signal: AbortSignal,
): Promise<HTMLCanvasElement> {
  const page = await pdf.getPage(number);
  signal.throwIfAborted();
  const { width, height } = page.getViewport({ scale: 1 });
  const wanted = (shownWidth * devicePixelRatio * SHARPNESS) / width;
  const viewport = page.getViewport({ scale: Math.min(wanted, LONGEST_SIDE_PX / Math.max(width, height)) });
  const canvas = Object.assign(document.createElement("canvas"), {
    width: viewport.width,
    height: viewport.height,
  });
  const drawing = page.render({ canvas, viewport });
  signal.addEventListener("abort", () => drawing.cancel());
  const [{ items }] = await Promise.all([page.getTextContent(), drawing.promise]).finally(() =>
    page.cleanup(),
  );
  canvas.textContent = items
    .map((item) => ("str" in item ? item.str + (item.hasEOL ? "\n" : "") : ""))
    .join("");
  return canvas;
}
