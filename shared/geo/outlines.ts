export type Corner = [lng: number, lat: number];
export type Line = Corner[];

/** Each line is packed as its steps east and north, in thousandths of a degree, which compress well. */
export type Outlines = Record<
  "land" | "abroad" | "builtUp" | "crowded" | "inner" | "lakes" | "rivers" | "borders",
  number[][]
>;

const UNITS = 1000;

export function packLine(line: Line): number[] {
  const units = line.flat().map((degrees) => Math.round(degrees * UNITS));
  return units.map((value, index) => value - (units[index - 2] ?? 0));
}

export function unpackLine(steps: number[]): Line {
  const line: Line = [];
  for (let index = 0, east = 0, north = 0; index < steps.length; index += 2) {
    east += steps[index] ?? 0;
    north += steps[index + 1] ?? 0;
    line.push([east / UNITS, north / UNITS]);
  }
  return line;
}
