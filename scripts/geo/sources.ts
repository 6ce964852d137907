import fs from "node:fs";
import type { GeometryCollection, Topology } from "topojson-specification";

export function readPackage<T>(file: string): T {
  return JSON.parse(fs.readFileSync(`node_modules/${file}`, "utf8")) as T;
}

export type Atlas<Layer extends string> = Topology<Record<Layer, GeometryCollection<{ gu?: string }>>>;
