import { type ReactElement, useEffect, useRef, useState } from "react";
import { View } from "react-native";
import Pdf, { type PdfRef } from "react-native-pdf";
import { themedStyles } from "@/theme";
import type { PdfPagesProps } from "./types";

export function PdfPages({ uri, page, onLoad, onTurn, onFail }: PdfPagesProps): ReactElement {
  const styles = useStyles();
  const viewer = useRef<PdfRef>(null);
  // Android draws the whole document again when a prop changes, so later pages are asked for by command.
  const [firstPage] = useState(page);
  const shown = useRef(page);
  // While it loads, the viewer reports page 1 whatever it was asked for. That must not replace the saved page.
  const settled = useRef(false);

  useEffect(() => {
    if (shown.current !== page) viewer.current?.setPage((shown.current = page));
  }, [page]);

  return (
    <View style={styles.pages} onTouchStart={() => (settled.current = true)}>
      <Pdf
        ref={viewer}
        source={{ uri }}
        page={firstPage}
        horizontal
        enablePaging
        maxScale={5}
        onLoadComplete={(pageCount) => {
          viewer.current?.setPage(Math.min(shown.current, pageCount));
          onLoad(pageCount);
        }}
        onPageChanged={(reported) => {
          settled.current ||= reported !== 1;
          if (settled.current) onTurn((shown.current = reported));
        }}
        onError={onFail}
        style={styles.pages}
      />
    </View>
  );
}

const useStyles = themedStyles((colours) => ({ pages: { flex: 1, backgroundColor: colours.page } }));
