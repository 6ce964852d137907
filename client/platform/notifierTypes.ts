export interface Message {
  id: string;
  title: string;
  body: string;
  /** The path that tapping it opens, such as "/prayers". */
  path: string;
}

export interface TimedMessage extends Message {
  at: number;
}

export type Permission = "allowed" | "unasked" | "blocked";

export interface MessageListener {
  /** The member tapped the system's notification. */
  opened(path: string): void;
  /** The system does not show it while the app is in front, so the app must. */
  show(message: Message): void;
}

/** All that the app knows of notifications. A push vendor would be another version of this. */
export interface Notifier {
  /** Asks for permission, if the system still lets the app ask. */
  register(): Promise<void>;
  permission(): Promise<Permission>;
  /** Returns a stop. */
  onMessage(listener: MessageListener): () => void;
  /** Replaces every message that is still waiting. */
  schedule(messages: TimedMessage[]): Promise<void>;
  raise(message: Message): Promise<void>;
}
