import type { ReactElement } from "react";
import { InlineMessage } from "@/components/InlineMessage";
import { useDraftsUnsaved } from "@/stores/drafts";

export function UnsavedDraftsNote(): ReactElement | null {
  return useDraftsUnsaved() ? (
    <InlineMessage text="This device could not store your draft, and may be full. Submit it or copy the text before you close the app." />
  ) : null;
}
