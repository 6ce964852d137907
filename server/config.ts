import fs from "node:fs";
import path from "node:path";
import { z } from "zod/v3";
import { email, newPassword } from "@shared/schemas/account";
import { choice, numeral } from "@shared/schemas/common";
import { OperatorError } from "./operatorError";

const settings = z
  .object({
    PORT: numeral(0, 65535).default(3000),
    HOST: z.string().default("127.0.0.1"),
    DATA_DIR: z.string().default("./data"),
    DATABASE_URL: z
      .string()
      .regex(/^(postgres(ql)?:\/\/.*|memory)$/, 'Give an address that starts with postgres://, or "memory"')
      .optional(),
    TRUST_PROXY: numeral(0, 10).default(0),
    LOG_LEVEL: choice(["debug", "info", "warn", "error", "silent"]).default("info"),
    ADMIN_EMAIL: email.optional(),
    ADMIN_PASSWORD: newPassword.optional(),
  })
  .refine((env) => (env.ADMIN_EMAIL === undefined) === (env.ADMIN_PASSWORD === undefined), {
    path: ["ADMIN_EMAIL and ADMIN_PASSWORD"],
    message: "Set both, or neither",
  })
  .transform((env) => ({
    port: env.PORT,
    host: env.HOST,
    dataDir: path.resolve(env.DATA_DIR),
    mediaDir: path.resolve(env.DATA_DIR, "media"),
    backupDir: path.resolve(env.DATA_DIR, "backups"),
    /** The embedded database's folder; null when the data is in PostgreSQL or in memory. */
    databaseDir: env.DATABASE_URL ? null : path.resolve(env.DATA_DIR, "database"),
    postgresUrl: env.DATABASE_URL === "memory" ? undefined : env.DATABASE_URL,
    trustProxy: env.TRUST_PROXY,
    logLevel: env.LOG_LEVEL,
    firstAdmin:
      env.ADMIN_EMAIL && env.ADMIN_PASSWORD
        ? { email: env.ADMIN_EMAIL, password: env.ADMIN_PASSWORD }
        : undefined,
  }));

export type Config = z.output<typeof settings>;

export function readConfig(env: Record<string, string | undefined>): Config {
  const result = settings.safeParse(
    Object.fromEntries(Object.entries(env).filter(([, value]) => value !== "")),
  );
  if (result.success) return result.data;
  throw new OperatorError(
    result.error.issues.map((issue) => `Bad setting ${issue.path.join(".")}: ${issue.message}`).join("\n"),
  );
}

/** Only the server's own user may look inside: it holds members' letters. */
export function createDataDir({ dataDir }: Config): void {
  try {
    fs.mkdirSync(dataDir, { recursive: true, mode: 0o700 });
    fs.accessSync(dataDir, fs.constants.W_OK);
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    throw new OperatorError(
      `Bad setting DATA_DIR: ${dataDir} is not a folder that can be written to (${code})`,
    );
  }
}
