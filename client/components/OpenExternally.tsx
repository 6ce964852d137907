import { type ReactElement, useState } from "react";
import { mediaUrl } from "@/lib/links";
import { openExternally } from "@/platform/externalBrowser";
import { Button } from "./Button";
import { InlineMessage } from "./InlineMessage";

export function OpenExternally({ link }: { link: string }): ReactElement {
  const [failed, setFailed] = useState(false);
  const open = (): void =>
    void openExternally(mediaUrl(link)).then(
      () => setFailed(false),
      () => setFailed(true),
    );
  return (
    <>
      <Button label="Open externally" icon="open-outline" variant="secondary" onPress={open} />
      <InlineMessage text={failed ? "No browser on this device could open the link." : null} />
    </>
  );
}
