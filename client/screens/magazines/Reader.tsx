import { type ReactElement, useEffect, useState } from "react";
import { ScrollView, View } from "react-native";
import type { Magazine } from "@shared/schemas/publication";
import { Card } from "@/components/Card";
import { columnStyle } from "@/components/column";
import { DownloadProgress } from "@/components/DownloadProgress";
import { InlineMessage } from "@/components/InlineMessage";
import { Spinner } from "@/components/Loading";
import { OpenExternally } from "@/components/OpenExternally";
import { StateMessage } from "@/components/StateMessage";
import { useCopy, useTransfer } from "@/hooks/useShelf";
import { issueFile, magazineShelf, useLastPages } from "./downloads";
import { PageControls } from "./PageControls";
import { PdfPages } from "./PdfPages";

interface Props {
  magazine: Magazine;
  onRetry(): void;
}

/** One attempt to fetch and show an issue. */
export function Reader({ magazine, onRetry }: Props): ReactElement {
  const { id } = magazine;
  // A refreshed record is a new object for the same file, and must not start another attempt.
  const [opened] = useState(magazine);
  /** Null once it has failed. */
  const [uri, setUri] = useState<string | null>();
  const [unreadable, setUnreadable] = useState(false);
  const [pageCount, setPageCount] = useState<number>();
  const page = useLastPages((pages) => pages[id] ?? 1);
  const transfer = useTransfer(magazineShelf, id);
  const copy = useCopy(magazineShelf, id);
  const turn = (to: number): void => useLastPages.setState({ [id]: to });
  useEffect(() => void issueFile(opened).then(setUri), [opened]);

  function retry(): void {
    // A copy that will not open may be damaged, so it is fetched again, and kept if that fails.
    if (!unreadable) return onRetry();
    setUri(undefined);
    void magazineShelf.download(magazine).then(onRetry);
  }

  if (uri === undefined) {
    return transfer && transfer.failure === undefined ? (
      <View style={columnStyle()}>
        <Card>
          <DownloadProgress percent={transfer.percent} />
        </Card>
      </View>
    ) : (
      <Spinner />
    );
  }
  if (uri === null || unreadable) {
    return (
      <ScrollView contentContainerStyle={columnStyle()}>
        <StateMessage
          icon="alert-circle-outline"
          tone="danger"
          message="This issue could not be opened"
          hint={
            unreadable
              ? "The reader could not load, or the file is damaged or needs a password."
              : transfer?.failure
          }
          action={{ label: "Retry", onPress: retry }}
        />
        <OpenExternally link={magazine.pdfUrl} />
      </ScrollView>
    );
  }
  return (
    <>
      {!copy && transfer?.failure && (
        <View style={columnStyle()}>
          <InlineMessage tone="gold" text={transfer.failure} />
        </View>
      )}
      <PdfPages
        uri={uri}
        page={page}
        onLoad={setPageCount}
        onTurn={turn}
        onFail={() => setUnreadable(true)}
      />
      {pageCount !== undefined && (
        <PageControls page={Math.min(page, pageCount)} pageCount={pageCount} onTurn={turn} />
      )}
    </>
  );
}
