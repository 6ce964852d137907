import type { PDFDocumentProxy } from "pdfjs-dist";
import { type ReactElement, useEffect, useEffectEvent, useRef, useState } from "react";
import { ScrollView, useWindowDimensions } from "react-native";
import { columnStyle } from "@/components/column";
import { Spinner } from "@/components/Loading";
import { GUTTER, WIDTHS } from "@/theme";
import { drawPage, openPdf } from "./pdfJs";
import type { PdfPagesProps } from "./types";

export function PdfPages({ uri, page, onLoad, onFail }: PdfPagesProps): ReactElement {
  const [pdf, setPdf] = useState<PDFDocumentProxy>();
  const width = Math.min(useWindowDimensions().width, WIDTHS.column) - 2 * GUTTER;
  const scroller = useRef<ScrollView>(null);
  const holder = useRef<HTMLDivElement>(null);
  const failed = useEffectEvent(onFail);
  const loaded = useEffectEvent((opened: PDFDocumentProxy) => {
    setPdf(opened);
    onLoad(opened.numPages);
  });

  useEffect(() => {
    let mounted = true;
    const opening = openPdf(uri).then(
      (opened) => {
        if (mounted) loaded(opened);
        return opened;
      },
      () => void (mounted && failed()),
    );
    return () => {
      mounted = false;
      void opening.then((opened) => opened?.destroy());
    };
  }, [uri]);

  useEffect(() => {
    if (!pdf) return;
    const showing = new AbortController();
    const { signal } = showing;
    // The page before stays until this one is drawn, so that turning does not flash.
    drawPage(pdf, Math.min(page, pdf.numPages), width, signal).then(
      (canvas) => {
        if (signal.aborted) return;
        Object.assign(canvas.style, { display: "block", width: "100%" });
        holder.current?.replaceChildren(canvas);
      },
      () => signal.aborted || failed(),
    );
    return () => showing.abort();
  }, [pdf, page, width]);

  useEffect(() => void scroller.current?.scrollTo({ y: 0, animated: false }), [page]);

  return (
    <ScrollView ref={scroller} tabIndex={0} contentContainerStyle={columnStyle()}>
      {!pdf && <Spinner />}
      <div ref={holder} />
    </ScrollView>
  );
}
