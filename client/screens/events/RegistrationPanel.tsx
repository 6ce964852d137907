import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { hasEnded, hasStarted } from "@shared/events";
import { type CommunityEvent, registrationInput } from "@shared/schemas/event";
import { MINUTE } from "@shared/time/wallClock";
import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { ConfirmSheet } from "@/components/ConfirmSheet";
import { FormField } from "@/components/FormField";
import { InlineMessage } from "@/components/InlineMessage";
import { Skeleton } from "@/components/Loading";
import { useApiForm } from "@/hooks/useApiForm";
import { useClock } from "@/hooks/useClock";
import { register, useCancelRegistration } from "@/queries/places";
import { useMyRegistrations } from "@/queries/registrations";
import { askPermission, useNotificationSettings } from "@/stores/notifications";
import { useUser } from "@/stores/session";

interface Props {
  event: CommunityEvent;
}

function RegisterForm({ event }: Props): ReactElement {
  const navigation = useNavigation();
  const user = useUser();
  const form = useApiForm(registrationInput, { contact: "" }, async (body) => {
    await register(event, body);
    // The first moment at which there could be something to notify the member of.
    if (useNotificationSettings.getState().pushEnabled) askPermission();
  });
  return (
    <Card>
      {event.placesLeft === 0 && <AppText>There are no places left, so you would join the waitlist.</AppText>}
      {user && (
        <FormField
          control={form.control}
          name="contact"
          label="Contact details (optional)"
          hint="Seen by admins, and kept with this registration only."
        />
      )}
      <InlineMessage text={form.failure} />
      <Button
        label="Register"
        busy={form.submitting}
        onPress={user ? form.submit : () => navigation.navigate("SignIn")}
      />
    </Card>
  );
}

function CancelSheet({
  event,
  waiting,
  onClose,
}: Props & { waiting: boolean; onClose(): void }): ReactElement {
  const cancel = useCancelRegistration(event.id);
  return (
    <ConfirmSheet
      title={waiting ? "Leave the waitlist?" : "Give up your place?"}
      message="If you register again, you will be behind anyone who is waiting."
      confirmLabel="Yes, cancel registration"
      cancelLabel="Keep it"
      destructive
      busy={cancel.isPending}
      failure={cancel.error?.message}
      onConfirm={() => cancel.mutate(undefined, { onSuccess: onClose })}
      onClose={onClose}
    />
  );
}

function HeldPlace({ event, waiting }: Props & { waiting: boolean }): ReactElement {
  const [cancelling, setCancelling] = useState(false);
  return (
    <Card>
      {waiting ? (
        <InlineMessage
          tone="gold"
          icon="hourglass-outline"
          text="You are waitlisted. If a place comes free for you, you will get a notice."
        />
      ) : (
        <InlineMessage tone="green" text="You are registered." />
      )}
      <Button label="Cancel registration" variant="plain" onPress={() => setCancelling(true)} />
      {cancelling && <CancelSheet event={event} waiting={waiting} onClose={() => setCancelling(false)} />}
    </Card>
  );
}

export function RegistrationPanel({ event }: Props): ReactElement {
  const mine = useMyRegistrations({ staleTime: 0 });
  const held = mine.data?.find(({ eventId }) => eventId === event.id);
  const started = useClock(MINUTE, (now) => hasStarted(event, now));
  const ended = useClock(MINUTE, (now) => hasEnded(event, now));

  if (ended) return <InlineMessage tone="gold" text="This event is over." />;
  if (held) return <HeldPlace event={event} waiting={held.status === "waitlisted"} />;
  if (started) return <InlineMessage tone="gold" text="Registration closed when this event started." />;
  // Only the first time: after a failed read, each retry would take away the form and what is typed in it.
  if (mine.isLoading && !mine.isFetched) return <Skeleton height={190} />;
  return <RegisterForm event={event} />;
}
