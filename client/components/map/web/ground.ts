import { type Coords, GridLayer } from "leaflet";
import { type Pixel, project, worldWidth } from "@shared/geo/camera";
import { type Outlines, unpackLine } from "@shared/geo/outlines";
import packed from "@shared/geo/outlines.generated.json";
import type { MapColours } from "@/theme/mapColours";

const TILE = 256;
/** Lines are drawn this far past a tile's edge, so that no stroke ends at a seam. */
const BLEED = 24;
/** Lakes and rivers are too coarse to show any closer. */
const LAST_WATER_ZOOM = 8;
const FIRST_TOWN_ZOOM = 6;

const shapes = Object.fromEntries(
  Object.entries(packed).map(([layer, lines]) => [
    layer,
    lines.map((line) => unpackLine(line).map(([lng, lat]) => project({ lat, lng }, 0))),
  ]),
) as Record<keyof Outlines, Pixel[][]>;

function sidesOutside({ x, y }: Pixel): number {
  return +(x < -BLEED) | (+(x > TILE + BLEED) << 1) | (+(y < -BLEED) << 2) | (+(y > TILE + BLEED) << 3);
}

/** A line in a tile's pixels, without the corners that are too close together or too far away to show. */
function cornersIn(line: Pixel[], { x, y, z }: Coords): Pixel[] {
  const [scale, half] = [2 ** z, worldWidth(z) / 2];
  const corners = line.map((at) => ({
    x: at.x * scale + half - x * TILE,
    y: at.y * scale + half - y * TILE,
  }));
  const sides = corners.map(sidesOutside);
  if (sides.reduce((shared, side) => shared & side)) return [];
  let last: Pixel | undefined;
  return corners.filter((corner, index) => {
    const side = sides[index];
    if (side && [-2, -1, 1, 2].every((step) => sides[index + step] === side)) return false;
    if (last && index < corners.length - 1 && Math.hypot(corner.x - last.x, corner.y - last.y) < 0.8)
      return false;
    last = corner;
    return true;
  });
}

/** Rings are rounded through the middle of each side, which hides how few corners they have. */
function pathOf(lines: Pixel[][], tile: Coords, rings: boolean): Path2D {
  const path = new Path2D();
  for (const corners of lines.map((line) => cornersIn(line, tile))) {
    corners.forEach(({ x, y }, index) => {
      const next = corners[(index + 1) % corners.length] ?? { x, y };
      const previous = corners.at(index - 1) ?? { x, y };
      if (!rings) return index === 0 ? path.moveTo(x, y) : path.lineTo(x, y);
      if (index === 0) path.moveTo((previous.x + x) / 2, (previous.y + y) / 2);
      path.quadraticCurveTo(x, y, (x + next.x) / 2, (y + next.y) / 2);
    });
  }
  return path;
}

function paint(pen: CanvasRenderingContext2D, tile: Coords, colours: MapColours): void {
  const fill = (path: Path2D, colour: string): void => {
    pen.fillStyle = colour;
    pen.fill(path, "evenodd");
  };
  const stroke = (path: Path2D, colour: string, width: number): void => {
    pen.strokeStyle = colour;
    pen.lineWidth = width;
    pen.stroke(path);
  };
  pen.lineJoin = "round";
  pen.fillStyle = colours.sea;
  pen.fillRect(0, 0, TILE, TILE);
  fill(pathOf(shapes.abroad, tile, true), colours.abroad);

  const land = pathOf(shapes.land, tile, true);
  stroke(land, colours.shallows, Math.min(2 * tile.z, 20));
  stroke(land, colours.coast, tile.z < 6 ? 1.4 : 2.2);
  fill(land, colours.land);
  pen.clip(land, "evenodd");
  for (const layer of ["builtUp", "crowded", "inner"] as const)
    if (tile.z >= FIRST_TOWN_ZOOM) fill(pathOf(shapes[layer], tile, true), colours[layer]);
  if (tile.z <= LAST_WATER_ZOOM) {
    fill(pathOf(shapes.lakes, tile, true), colours.sea);
    if (tile.z > 3) stroke(pathOf(shapes.rivers, tile, false), colours.sea, 1.2);
  }
  stroke(pathOf(shapes.borders, tile, false), colours.border, tile.z < 6 ? 0.8 : 1.2);
}

/** Sea, land and borders, painted on the device from the bundled outlines. */
export function groundLayer(colours: MapColours): GridLayer {
  class Ground extends GridLayer {
    protected override createTile(tile: Coords): HTMLElement {
      const canvas = document.createElement("canvas");
      const density = Math.min(3, Math.ceil(devicePixelRatio * 1.4));
      canvas.width = canvas.height = TILE * density;
      const pen = canvas.getContext("2d");
      pen?.scale(density, density);
      if (pen) paint(pen, tile, colours);
      return canvas;
    }
  }
  return new Ground({ updateWhenIdle: false, updateWhenZooming: false, keepBuffer: 1 });
}
