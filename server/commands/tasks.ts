import fs from "node:fs";
import type { IncomingMessage } from "node:http";
import path from "node:path";
import { json } from "node:stream/consumers";
import { eq } from "drizzle-orm";
import type { Config } from "../config";
import type { Db } from "../db/database";
import { openDatabase } from "../db/open";
import { users } from "../db/schema";
import { type Listening, listen } from "../http/listen";
import { createLogger, type Logger } from "../log";
import { FolderInUseError, OperatorError } from "../operatorError";
import { issueCode } from "../services/oneTimeCodes";
import { hashToken, newToken } from "../services/secrets";

// The embedded database opens in one process only. So while a server has it, commands hand it their tasks, on a
// loopback port of its own. The port and its key are in a file that only the server's user can read.

const TASKS = {
  dump: async (config: Config, db: Db) => (await import("../backup/archive")).stageDump(config, db),

  async resetCode(_config: Config, db: Db, email: string) {
    const [user] = await db.select().from(users).where(eq(users.email, email));
    if (!user) throw new OperatorError(`No account has the e-mail address ${email}.`);
    return (await issueCode(db, user.id)).code;
  },
};

interface Task {
  name: keyof typeof TASKS;
  argument: string;
}

type Outcome = { result: string } | { problem: string };

function contactFile({ dataDir }: Config): string {
  return path.join(dataDir, "server.json");
}

export async function acceptTasks(config: Config, db: Db, log: Logger): Promise<Pick<Listening, "close">> {
  const key = newToken();
  async function perform(request: IncomingMessage): Promise<Outcome> {
    try {
      const { name, argument } = (await json(request)) as Task;
      return { result: await TASKS[name](config, db, argument) };
    } catch (err) {
      if (err instanceof OperatorError) return { problem: err.message };
      log.error({ err }, "A command's task failed");
      return { problem: "The running server could not do this. See its log." };
    }
  }
  const { url, close } = await listen(
    (request, response) => {
      if (hashToken(request.headers.authorization ?? "") !== hashToken(key)) response.writeHead(403).end();
      else void perform(request).then((outcome) => response.end(JSON.stringify(outcome)));
    },
    "127.0.0.1",
    0,
  );
  fs.writeFileSync(contactFile(config), JSON.stringify({ url, key }), { mode: 0o600 });
  return {
    close: () => {
      fs.rmSync(contactFile(config), { force: true });
      return close();
    },
  };
}

async function askServer(config: Config, task: Task): Promise<Outcome> {
  try {
    const { url, key } = JSON.parse(fs.readFileSync(contactFile(config), "utf8")) as {
      url: string;
      key: string;
    };
    const reply = await fetch(url, {
      method: "POST",
      headers: { authorization: key },
      body: JSON.stringify(task),
    });
    return (await reply.json()) as Outcome;
  } catch {
    return {
      problem: `A server is using ${config.dataDir} but did not answer. Wait until it has started, and run this on the same machine, or in the same container.`,
    };
  }
}

/** Does a task on the database, whether or not a server is running. */
export async function runTask(config: Config, name: Task["name"], argument = ""): Promise<string> {
  try {
    const { db, close } = await openDatabase(config, createLogger(config), { create: false });
    return await TASKS[name](config, db, argument).finally(close);
  } catch (error) {
    if (!(error instanceof FolderInUseError)) throw error;
    const outcome = await askServer(config, { name, argument });
    if ("problem" in outcome) throw new OperatorError(outcome.problem);
    return outcome.result;
  }
}
