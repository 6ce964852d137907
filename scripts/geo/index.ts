import fs from "node:fs";
import { stateOutlines } from "./states";

function write(file: string, data: unknown, decimals: number): void {
  const round = (_: string, value: unknown): unknown =>
    typeof value === "number" ? Number(value.toFixed(decimals)) : value;
  fs.writeFileSync(`shared/geo/${file}.generated.json`, `${JSON.stringify(data, round)}\n`);
}

/** Cuts the map and place data down to Australia. Each step is imported late, since it reads the one before. */
async function main(): Promise<void> {
  write("states", stateOutlines(), 2);
  write("places", (await import("./places")).placeGroups(), 3);
  const { PLACES } = await import("@shared/geo/gazetteer");
  write("outlines", (await import("./outlines")).mapOutlines(PLACES), 0);
}

void main();
