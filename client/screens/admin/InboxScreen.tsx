import { useMutation } from "@tanstack/react-query";
import { type ReactElement, useState } from "react";
import { ApiError } from "@shared/apiClient";
import type { ReceivedLetter } from "@shared/routes/admin";
import { type Letter, LETTER_STATUS_NAMES, SENT_STATUSES } from "@shared/schemas/letter";
import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { ChipGroup } from "@/components/Chip";
import { InlineMessage } from "@/components/InlineMessage";
import { ListScreen } from "@/components/ListScreen";
import { Sheet } from "@/components/Sheet";
import { FieldFrame } from "@/components/TextField";
import { setLetterStatus, useInbox } from "@/queries/adminMembers";
import { AdminOnly } from "./AdminOnly";
import { ItemCard } from "./components/ItemCard";
import { formatDayAndTime, onThisClock } from "./editor/notations";

const STATUSES = SENT_STATUSES.map((value) => ({ value, label: LETTER_STATUS_NAMES[value] }));
const FILTERS = [{ value: undefined, label: "All" }, ...STATUSES];

function envelope({ senderName, recipientTitle, createdAt }: ReceivedLetter): string {
  return `From ${senderName} to ${recipientTitle} · ${formatDayAndTime(onThisClock(createdAt))}`;
}

export function InboxScreen(): ReactElement {
  return (
    <AdminOnly title="Letters inbox">
      <Inbox />
    </AdminOnly>
  );
}

function Inbox(): ReactElement {
  const [filter, setFilter] = useState<Letter["status"]>();
  const query = useInbox(filter);
  // A copy, so that it stays open when a new status takes it out of the filtered list.
  const [open, setOpen] = useState<ReceivedLetter | null>(null);
  const change = useMutation({
    mutationFn: (to: { letter: Letter; status: Letter["status"] }) => setLetterStatus(to.letter, to.status),
    onSuccess: (saved) => setOpen((shown) => (shown?.id === saved.id ? { ...shown, ...saved } : shown)),
    // The copy is out of date, and the refreshed list shows what is true.
    onError: (error) => error instanceof ApiError && error.status === 409 && setOpen(null),
  });

  return (
    <>
      <ListScreen
        title="Letters inbox"
        width="wide"
        query={query}
        empty={{ icon: "mail-outline", message: filter ? `No ${filter} letters` : "No letters yet" }}
        renderItem={(letter) => (
          <ItemCard
            title={letter.subject}
            detail={envelope(letter)}
            tags={[
              {
                label: LETTER_STATUS_NAMES[letter.status],
                tone: letter.status === "submitted" ? "gold" : "green",
              },
            ]}
            onPress={() => {
              change.reset();
              setOpen(letter);
            }}
          />
        )}
      >
        <ChipGroup label="Show" options={FILTERS} value={filter} onChange={setFilter} />
        <InlineMessage text={open ? null : change.error?.message} />
      </ListScreen>
      {open && (
        <Sheet title={open.subject} onClose={() => setOpen(null)}>
          <AppText variant="detail" colour="textMuted">
            {envelope(open)}
          </AppText>
          <Card>
            <AppText variant="reading" selectable>
              {open.body}
            </AppText>
          </Card>
          {open.contact && <AppText selectable>Contact details: {open.contact}</AppText>}
          <FieldFrame label="Status" hint="The sender sees this beside the letter.">
            <ChipGroup
              label="Status"
              options={STATUSES}
              value={open.status}
              onChange={(status) => change.isPending || change.mutate({ letter: open, status })}
            />
          </FieldFrame>
          <InlineMessage text={change.error?.message} />
        </Sheet>
      )}
    </>
  );
}
