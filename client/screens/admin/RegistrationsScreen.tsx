import { useMutation } from "@tanstack/react-query";
import { type ReactElement, useState } from "react";
import { formatNumber } from "@shared/numbers";
import type { Registrant } from "@shared/routes/admin";
import { formatAge, formatFullDay, formatVenueTime } from "@shared/time/format";
import { MINUTE } from "@shared/time/wallClock";
import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { IconButton } from "@/components/IconButton";
import { InlineMessage } from "@/components/InlineMessage";
import { ListScreen } from "@/components/ListScreen";
import { useNow } from "@/hooks/useClock";
import type { ScreenProps } from "@/navigation/types";
import { exportRegistrations, useRegistrations } from "@/queries/adminMembers";
import { AdminOnly } from "./AdminOnly";
import { ItemCard } from "./components/ItemCard";
import { SearchBar } from "./components/SearchBar";
import { placesTaken } from "./resources/events";
import type { Tag } from "./resources/resource";

export function RegistrationsScreen({ route }: ScreenProps<"AdminRegistrations">): ReactElement {
  return (
    <AdminOnly title="Registrations">
      <Registrations id={route.params.id} />
    </AdminOnly>
  );
}

function standing({ status, waitlistPosition }: Registrant): Tag {
  if (status === "waitlisted") return { label: `Waitlist no. ${waitlistPosition}`, tone: "gold" };
  return status === "registered" ? { label: "Registered" } : { label: "Cancelled", tone: "danger" };
}

function Registrations({ id }: { id: string }): ReactElement {
  const { data, error, refetch, dataUpdatedAt, isFetching } = useRegistrations(id);
  const exporting = useMutation({ mutationFn: exportRegistrations });
  const now = useNow(MINUTE);
  const [words, setWords] = useState("");
  const matching = data?.registrants.filter(({ displayName, contact }) =>
    [displayName, contact].some((text) => (text ?? "").toLowerCase().includes(words.toLowerCase())),
  );
  const cancelled = data?.registrants.filter(({ status }) => status === "cancelled").length ?? 0;

  return (
    <ListScreen
      title="Registrations"
      width="wide"
      action={
        <IconButton
          icon="refresh"
          label="Refresh"
          variant="header"
          busy={isFetching}
          onPress={() => void refetch()}
        />
      }
      query={{ data: matching, error, refetch, dataUpdatedAt }}
      empty={{
        icon: "people-outline",
        message: words ? `Nobody matches "${words}"` : "No registrations yet",
      }}
      renderItem={(person) => (
        <ItemCard
          title={person.displayName ?? "Deleted account"}
          detail={[person.contact, `Joined the list ${formatAge(Date.parse(person.createdAt), now)}`]
            .filter(Boolean)
            .join(" · ")}
          tags={[standing(person)]}
        />
      )}
    >
      {data && (
        <>
          <Card highlighted>
            <AppText variant="section" heading={2}>
              {data.event.title}
            </AppText>
            <AppText variant="detail" colour="textMuted">
              {formatFullDay(data.event.startsAt)} · {formatVenueTime(data.event.startsAt)} ·{" "}
              {data.event.venueName}
            </AppText>
            <AppText variant="strong">
              {placesTaken(data.event)} · {formatNumber(data.event.waitlistCount)} waitlisted ·{" "}
              {formatNumber(cancelled)} cancelled
            </AppText>
          </Card>
          <SearchBar label="Search" onSearch={setWords}>
            <Button
              label="Export CSV"
              icon="download-outline"
              busy={exporting.isPending}
              onPress={() => exporting.mutate(data.event)}
            />
          </SearchBar>
          <InlineMessage text={exporting.error?.message} />
        </>
      )}
    </ListScreen>
  );
}
