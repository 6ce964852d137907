import fs from "node:fs";
import path from "node:path";
import { readConfig } from "@server/config";
import { lockFolder } from "@server/db/folderLock";
import { OperatorError } from "@server/operatorError";
import { serve } from "@server/serve";
import { createApiClient } from "@shared/apiClient";
import { accountRoutes } from "@shared/routes/account";
import { type DemoMember, fillDemo, newPassword } from "./fill";

const DATA_DIR = path.resolve("data-demo");
const ADMIN = { email: "admin@example.org", password: newPassword() };

/** The demo starts afresh each time, so that its dates follow today's. */
function emptyFolder(): void {
  // Taking the lock fails if a demo is running, whose files must be left alone.
  try {
    lockFolder(DATA_DIR)();
  } catch (error) {
    throw error instanceof OperatorError
      ? new OperatorError("The demo is already running. Stop it first.")
      : error;
  }
  fs.rmSync(DATA_DIR, { recursive: true });
}

/** On a port of its own, so that a browser left open never sees the demo half made. */
async function prepare(): Promise<DemoMember> {
  const server = await serve(
    readConfig({
      DATA_DIR,
      PORT: "0",
      LOG_LEVEL: "warn",
      ADMIN_EMAIL: ADMIN.email,
      ADMIN_PASSWORD: ADMIN.password,
    }),
  );
  const { token } = await createApiClient(server.url)(accountRoutes.signIn, { body: ADMIN });
  const admin = createApiClient(server.url, token);
  return fillDemo({ ...server, admin, dataDir: DATA_DIR }).finally(server.close);
}

async function main(): Promise<void> {
  // No other setting is read, so the real DATA_DIR and DATABASE_URL are never touched.
  const config = readConfig({ DATA_DIR, PORT: process.env.PORT, HOST: process.env.HOST, LOG_LEVEL: "warn" });
  emptyFolder();
  console.error("Making the demo's content…");
  const member = await prepare();
  const server = await serve(config, path.resolve("dist/web"));
  for (const signal of ["SIGINT", "SIGTERM"]) process.once(signal, () => void server.close());
  console.log(`Everything in the demo is fictional, and is made afresh in ./data-demo on each run.
  Admin:  ${ADMIN.email}  ${ADMIN.password}
  Member: ${member.email}  ${member.password}
Youth Companion is running at ${server.url}`);
}

main().catch((error: unknown) => {
  console.error(error instanceof OperatorError ? error.message : error);
  process.exit(1);
});
