#!/usr/bin/env node
import { fileURLToPath } from "node:url";
import { program } from "commander";
import { readConfig } from "./config";
import { OperatorError } from "./operatorError";
import { serve } from "./serve";

const WEB_DIR = fileURLToPath(new URL("../web", import.meta.url));

program
  .name("youth-companion")
  .command("serve")
  .description("run the API and the web app")
  .action(async () => {
    const server = await serve(readConfig(process.env), WEB_DIR);
    for (const signal of ["SIGINT", "SIGTERM"]) process.once(signal, () => void server.close());
    if (server.setUpLink) console.log(`Create the first admin at ${server.setUpLink}`);
    console.log(`Youth Companion is running at ${server.url}`);
  });

program.parseAsync().catch((error: unknown) => {
  console.error(error instanceof OperatorError ? error.message : error);
  process.exit(1);
});
