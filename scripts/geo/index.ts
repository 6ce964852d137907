import fs from "node:fs";
import { stateOutlines } from "./states";

function write(file: string, data: unknown, decimals: number): void {
  const round = (_: string, value: unknown): unknown =>
    typeof value === "number" ? Number(value.toFixed(decimals)) : value;
  fs.writeFileSync(file, `${JSON.stringify(data, round)}\n`);
}

write("shared/geo/states.generated.json", stateOutlines(), 2);
