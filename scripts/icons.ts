import fs from "node:fs";
import sharp from "sharp";
import { PALETTES } from "../client/theme/colours";

// Draws the app's icons. Run with `npx tsx scripts/icons.ts` after changing the emblem, and commit the result.
const { header, headerEnd, gold, onHeader } = PALETTES.light;
const STAR =
  "M50 4 63.5 17.5H82.5V36.5L96 50 82.5 63.5V82.5H63.5L50 96 36.5 82.5H17.5V63.5L4 50 17.5 36.5V17.5H36.5Z";

function drawing(share: number, ink: string, ground: boolean): Buffer {
  const margin = (100 / share - 100) / 2;
  const side = 100 + 2 * margin;
  return Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024" viewBox="${-margin} ${-margin} ${side} ${side}">
    <linearGradient id="g" x2="1" y2="1"><stop stop-color="${headerEnd}"/><stop offset="1" stop-color="${header}"/></linearGradient>
    <mask id="m"><circle cx="50" cy="50" r="22" fill="white"/><circle cx="58" cy="44" r="18" fill="black"/></mask>
    ${ground ? `<rect x="${-margin}" y="${-margin}" width="${side}" height="${side}" fill="url(#g)"/>` : ""}
    <path d="${STAR}" fill="none" stroke="${ink}" stroke-width="4" stroke-linejoin="round"/>
    <circle cx="50" cy="50" r="22" fill="${ink}" mask="url(#m)"/>
    <path d="${STAR}" fill="${ink}" transform="translate(53.500 36.500) scale(.12)"/>
  </svg>`);
}

const ICONS: [file: string, size: number, drawing: Buffer][] = [
  ["assets/icon.png", 1024, drawing(0.74, gold, true)],
  ["assets/adaptive-icon.png", 1024, drawing(0.52, gold, false)],
  ["assets/splash.png", 640, drawing(0.66, gold, false)],
  ["assets/emblem.png", 240, drawing(1, gold, false)],
  ["assets/notification.png", 96, drawing(1, onHeader, false)],
  ["public/icon-192.png", 192, drawing(0.74, gold, true)],
  ["public/icon-512.png", 512, drawing(0.74, gold, true)],
  ["public/favicon.png", 48, drawing(0.9, gold, true)],
];

for (const folder of ["assets", "public"]) fs.mkdirSync(folder, { recursive: true });
void Promise.all(
  ICONS.map(([file, size, svg]) => sharp(svg).resize(size).png({ palette: true }).toFile(file)),
);
