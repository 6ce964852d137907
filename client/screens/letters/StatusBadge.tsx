import type { ReactElement } from "react";
import { LETTER_STATUS_NAMES } from "@shared/schemas/letter";
import { Badge } from "@/components/Badge";

export function StatusBadge({ status }: { status: keyof typeof LETTER_STATUS_NAMES }): ReactElement {
  return <Badge label={LETTER_STATUS_NAMES[status]} tone={status === "draft" ? "gold" : "green"} />;
}
