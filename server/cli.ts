#!/usr/bin/env node
import { fileURLToPath } from "node:url";
import { program } from "commander";
import manifest from "../package.json";
import { readConfig } from "./config";
import { OperatorError } from "./operatorError";

const WEB_DIR = fileURLToPath(new URL("../web", import.meta.url));

program
  .name("youth-companion")
  .version(manifest.version)
  .addHelpText(
    "afterAll",
    "\nSettings come from the environment: PORT, HOST, DATA_DIR, DATABASE_URL, TRUST_PROXY, LOG_LEVEL,\nADMIN_EMAIL and ADMIN_PASSWORD.",
  );

program
  .command("serve")
  .description("run the API and the web app")
  .action(async () => {
    const config = readConfig(process.env);
    const server = await (await import("./serve")).serve(config, WEB_DIR);
    // Ctrl-C under npm arrives twice, and the second must not cut the first short.
    for (const signal of ["SIGINT", "SIGTERM"]) process.on(signal, () => void server.close());
    if (server.setUpLink) console.log(`Create the first admin at ${server.setUpLink}`);
    console.log(`Youth Companion is running at ${server.url}`);
  });

program
  .command("backup")
  .description("save the database and the media in one file, even while the server runs")
  .argument("[file]", "a new file, or a folder for a dated one", ".")
  .action(async (target: string) => {
    const { backup } = await import("./commands/backup");
    console.log(`Saved ${await backup(readConfig(process.env), target)}`);
  });

program
  .command("restore")
  .description("load a backup from either database engine")
  .argument("<file>", "the backup")
  .option("--overwrite", "replace the data that is there, after saving a backup of it", false)
  .action(async (file: string, { overwrite }: { overwrite: boolean }) => {
    const { restore } = await import("./commands/restore");
    const replaced = await restore(readConfig(process.env), file, overwrite);
    if (replaced) console.log(`The data that was there is saved in ${replaced}`);
    console.log(`Restored ${file}`);
  });

program
  .command("reset-password")
  .description("print a one-time code with which a member or an admin sets a new password")
  .argument("<email>", "the account's e-mail address")
  .action(async (email: string) => {
    const { runTask } = await import("./commands/tasks");
    const code = await runTask(readConfig(process.env), "resetCode", email.trim().toLowerCase());
    console.log(`Reset code: ${code}`);
    console.log('It works once, within a day. On the Sign in screen, choose "Forgot password?".');
  });

program.parseAsync().catch((error: unknown) => {
  // A refusal by the operating system, such as a full disk, names its cause and its file.
  const isPlain = error instanceof OperatorError || (error instanceof Error && "syscall" in error);
  console.error(isPlain ? error.message : error);
  process.exit(1);
});
