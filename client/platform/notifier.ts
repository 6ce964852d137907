import * as System from "expo-notifications";
import { Platform } from "react-native";
import type { Message, Notifier, TimedMessage } from "./notifierTypes";

const CHANNELS = { reminders: "Prayer reminders", notices: "Event notices" };

System.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** Android shows its permission prompt only once the app has a channel. */
async function createChannels(): Promise<void> {
  if (Platform.OS !== "android") return;
  for (const [id, name] of Object.entries(CHANNELS))
    await System.setNotificationChannelAsync(id, { name, importance: System.AndroidImportance.HIGH });
}

async function send(
  { id, title, body, path }: Message,
  trigger: System.NotificationTriggerInput,
): Promise<void> {
  await System.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, data: { path }, sound: true },
    trigger,
  });
}

async function replaceWaiting(messages: TimedMessage[]): Promise<void> {
  await createChannels();
  for (const { identifier } of await System.getAllScheduledNotificationsAsync())
    if (!messages.some(({ id }) => id === identifier))
      await System.cancelScheduledNotificationAsync(identifier);
  // A repeated id replaces the first. All are sent again, as Android drops the alarms of a force-stopped app.
  for (const message of messages) {
    // iOS counts in whole seconds, and refuses a time that is not in the future.
    if (message.at - Date.now() < 2000) continue;
    await send(message, {
      type: System.SchedulableTriggerInputTypes.DATE,
      date: message.at,
      channelId: "reminders",
    });
  }
}

let lastReplacement = Promise.resolve();

export const notifier: Notifier = {
  async register() {
    await createChannels();
    await System.requestPermissionsAsync();
  },

  async permission() {
    const { granted, canAskAgain } = await System.getPermissionsAsync();
    return granted ? "allowed" : canAskAgain ? "unasked" : "blocked";
  },

  onMessage({ opened }) {
    const open = (response: System.NotificationResponse | null): void => {
      const path = response?.notification.request.content.data?.path;
      if (typeof path !== "string") return;
      System.clearLastNotificationResponse();
      opened(path);
    };
    // The tap that launched the app came before anything was listening.
    open(System.getLastNotificationResponse());
    const taps = System.addNotificationResponseReceivedListener(open);
    return () => taps.remove();
  },

  schedule(messages) {
    // One at a time, or two quick changes would leave a mix of both.
    const replace = (): Promise<void> => replaceWaiting(messages);
    lastReplacement = lastReplacement.then(replace, replace);
    return lastReplacement;
  },

  async raise(message) {
    await createChannels();
    await send(message, Platform.OS === "android" ? { channelId: "notices" } : null);
  },
};
