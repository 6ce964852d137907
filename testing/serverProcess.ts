import { execFile, spawn } from "node:child_process";
import { once } from "node:events";
import fs from "node:fs";
import os from "node:os";
import path from "node:path";
import { promisify } from "node:util";

export const CLI = path.resolve("dist/server/cli.mjs");

export const tempFolder = () => fs.mkdtempSync(path.join(os.tmpdir(), "youth-companion-"));
export const removeFolder = (folder: string) => fs.rmSync(folder, { recursive: true, force: true });

/** Which copy of the command to run, and from which folder. */
interface Installation {
  cli?: string;
  cwd?: string;
}

const environment = (settings: Record<string, string>) =>
  ({ PATH: process.env.PATH, PORT: "0", ...settings }) as never;

/** Runs a command with just these settings, and gives what it printed. A failure's `stderr` has its message. */
export async function runCommand(
  args: string[],
  settings: Record<string, string>,
  { cli = CLI, cwd }: Installation = {},
) {
  return (await promisify(execFile)(process.execPath, [cli, ...args], { cwd, env: environment(settings) }))
    .stdout;
}

/** Runs the built server with just these settings. Rejects with what it printed if it exits instead. */
export async function spawnServer(settings: Record<string, string>, { cli = CLI, cwd }: Installation = {}) {
  const child = spawn(process.execPath, [cli, "serve"], { cwd, env: environment(settings) });
  const exited = once(child, "close");
  let output = "";
  const url = await new Promise<string>((resolve, reject) => {
    const read = (chunk: Buffer) => {
      output += chunk;
      const address = /running at (\S+)/.exec(output)?.[1];
      if (address) resolve(address);
    };
    child.stdout.on("data", read);
    child.stderr.on("data", read);
    void exited.then(() => reject(new Error(output)));
  });
  return {
    url,
    pid: child.pid as number,
    output: () => output,
    exitCode: exited.then(([code]) => code as number | null),
    async stop(signal: NodeJS.Signals = "SIGKILL") {
      child.kill(signal);
      return (await exited)[0] as number | null;
    },
  };
}

export type ServerProcess = Awaited<ReturnType<typeof spawnServer>>;
