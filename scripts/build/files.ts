import fs from "node:fs";
import path from "node:path";

/** Every file at or below a path, in a fixed order. */
export function filesIn(target: string): string[] {
  if (!fs.existsSync(target)) return [];
  if (!fs.statSync(target).isDirectory()) return [target];
  return fs
    .readdirSync(target)
    .sort()
    .flatMap((name) => filesIn(path.join(target, name)));
}

export function sourceFiles(...targets: string[]): string[] {
  return targets.flatMap(filesIn).filter((file) => !/\.test\.tsx?$/.test(file));
}
