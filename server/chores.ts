import { MINUTE } from "@shared/time/wallClock";
import { keepDailyBackup } from "./backup/daily";
import type { Config } from "./config";
import type { Db } from "./db/database";
import type { Logger } from "./log";
import { forgetOldAttempts } from "./services/attempts";

export const CHORE_INTERVAL = MINUTE;

/** What the server does by itself. Closing waits for a round that is under way. */
export function startChores(config: Config, db: Db, log: Logger): { close(): Promise<void> } {
  async function round(): Promise<void> {
    await forgetOldAttempts(db);
    if (config.databaseDir && (await keepDailyBackup(config, db))) log.info("Saved the daily backup");
  }

  let running: Promise<void> | undefined;
  const timer = setInterval(() => {
    running ??= round()
      .catch((err) => log.error({ err }, "The daily backup or a clean-up failed"))
      .finally(() => (running = undefined));
  }, CHORE_INTERVAL);

  return {
    close: async () => {
      clearInterval(timer);
      await running;
    },
  };
}
