import { type ReactElement, useEffect, useState } from "react";
import { LIMITS } from "@shared/limits";
import { formatAge } from "@shared/time/format";
import { MINUTE } from "@shared/time/wallClock";
import { AppText } from "@/components/AppText";
import { Badge } from "@/components/Badge";
import { Card } from "@/components/Card";
import { ListRow } from "@/components/ListRow";
import { ListScreen } from "@/components/ListScreen";
import { Screen } from "@/components/Screen";
import { SignInPrompt } from "@/components/SignInPrompt";
import { useNow } from "@/hooks/useClock";
import type { ScreenProps } from "@/navigation/types";
import { markNoticesRead, useNotices } from "@/queries/notices";
import { useUser } from "@/stores/session";

export function NoticesScreen({ navigation }: ScreenProps<"Notices">): ReactElement {
  const userId = useUser()?.id;
  const query = useNotices({ staleTime: 0 });
  const now = useNow(MINUTE);
  // Listing a notice marks it read, but it stays marked "New" until the member leaves.
  const [readNow, setReadNow] = useState<string[]>([]);

  useEffect(() => {
    const ids = query.data?.flatMap(({ id, read }) => (read ? [] : id)).slice(0, LIMITS.page);
    if (!userId || !ids?.length) return;
    // If this fails they stay unread, and are marked on the next visit.
    markNoticesRead(userId, ids, () => setReadNow((earlier) => [...earlier, ...ids])).catch(() => undefined);
  }, [userId, query.data]);

  if (!userId) {
    return (
      <Screen title="Notices">
        <SignInPrompt message="Sign in to get notices about your events" />
      </Screen>
    );
  }
  return (
    <ListScreen
      title="Notices"
      query={query}
      empty={{
        icon: "notifications-outline",
        message: "No notices yet",
        hint: "You will get one if a place comes free for you, or if one of your events is cancelled.",
      }}
      renderItem={({ id, kind, title, body, eventId, read, createdAt }) => {
        const isNew = !read || readNow.includes(id);
        return (
          <Card flush highlighted={isNew}>
            <ListRow
              icon={kind === "promoted" ? "checkmark-circle-outline" : "close-circle-outline"}
              tone={kind === "promoted" ? "green" : "gold"}
              title={title}
              detail={body}
              onPress={eventId ? () => navigation.navigate("Event", { id: eventId }) : undefined}
            >
              <AppText variant="caption" colour="textMuted">
                {formatAge(Date.parse(createdAt), now)}
              </AppText>
              {isNew && <Badge label="New" tone="gold" />}
            </ListRow>
          </Card>
        );
      }}
    />
  );
}
