import { spawn } from "node:child_process";
import { once } from "node:events";
import fs from "node:fs";
import os from "node:os";
import path from "node:path";

export const CLI = path.resolve("dist/server/cli.mjs");

export const tempFolder = () => fs.mkdtempSync(path.join(os.tmpdir(), "youth-companion-"));
export const removeFolder = (folder: string) => fs.rmSync(folder, { recursive: true, force: true });

/** Runs the built server with just these settings. Rejects with what it printed if it exits instead. */
export async function spawnServer(settings: Record<string, string>) {
  const child = spawn(process.execPath, [CLI, "serve"], {
    env: { PATH: process.env.PATH, PORT: "0", ...settings } as never,
  });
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
    async stop(signal: NodeJS.Signals = "SIGKILL") {
      child.kill(signal);
      return (await exited)[0] as number | null;
    },
  };
}

export type ServerProcess = Awaited<ReturnType<typeof spawnServer>>;
