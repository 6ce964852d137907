import { MINUTE } from "@shared/time/wallClock";
import type { Message, MessageListener, Notifier, TimedMessage } from "./notifierTypes";

/** A reminder missed by more than this, as on a sleeping laptop, would only mislead. */
const TOO_LATE = 10 * MINUTE;

// Missing from Safari on an iPhone, outside an installed app.
const hasSystemAlerts = "Notification" in window;

let listener: MessageListener | undefined;
let waiting: TimedMessage[] = [];
let timer: ReturnType<typeof setTimeout> | undefined;

function show(message: Message): void {
  listener?.show(message);
  if (!document.hidden || !hasSystemAlerts || Notification.permission !== "granted") return;
  try {
    // The tag makes one alert of the copies that several tabs raise.
    new Notification(message.title, { body: message.body, tag: message.id }).onclick = () => {
      window.focus();
      listener?.opened(message.path);
    };
  } catch {
    // Chrome on Android refuses these from a page. The app's own banner is already up.
  }
}

function showWhatIsDue(): void {
  clearTimeout(timer);
  const now = Date.now();
  waiting.filter(({ at }) => at <= now && now - at < TOO_LATE).forEach(show);
  waiting = waiting.filter(({ at }) => at > now);
  // In short waits, since a timer stands still while the computer sleeps.
  if (waiting.length > 0)
    timer = setTimeout(showWhatIsDue, Math.min(MINUTE, ...waiting.map(({ at }) => at - now)));
}

/** A browser can notify only while the app is open. */
export const notifier: Notifier = {
  async register() {
    if (hasSystemAlerts) void Notification.requestPermission();
  },

  // The app's own banner needs nobody's leave.
  permission: async () => "allowed",

  onMessage(next) {
    listener = next;
    return () => {
      listener = undefined;
    };
  },

  async schedule(messages) {
    showWhatIsDue();
    waiting = messages.filter(({ at }) => at > Date.now());
    showWhatIsDue();
  },

  raise: async (message) => show(message),
};
