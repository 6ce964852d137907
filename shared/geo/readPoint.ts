import type { Point } from "./point";

const NUMBER = String.raw`(-?\d{1,3}\.\d+)`;

/** Most exact first: a link's marked place comes before the middle of its view. */
const LINK_PATTERNS = [
  `.*!3d${NUMBER}!4d${NUMBER}`,
  `mlat=${NUMBER}&mlon=${NUMBER}`,
  `[?&](?:destination|daddr|coordinate|query|q)=(?:loc:)?${NUMBER},[ +]*${NUMBER}`,
  `/(?:place|search|dir/[^/]*)/${NUMBER},[ +]*${NUMBER}`,
  `(?:^geo:|@|[?&](?:ll|center|cp)=)${NUMBER}[,~]${NUMBER}`,
  `#map=[\\d.]+/${NUMBER}/${NUMBER}`,
].map((pattern) => new RegExp(pattern, "i"));

/** Degrees, with any minutes and seconds, and a sign or a compass letter. */
const ANGLE = String.raw`([-+]?)(\d{1,3}(?:[.,]\d+)?)(?: ?[°º](?: ?(\d\d?(?:\.\d+)?) ?['′’](?: ?(\d\d?(?:\.\d+)?) ?(?:["″”]|''))?)?)? ?([NSEW]?)`;
const PAIR = new RegExp(`^${ANGLE}(?: ?[,;/] ?| |(?<=[NSEW]))${ANGLE}$`, "i");

function degrees([sign, whole = "", minutes = "0", seconds = "0", letter = ""]: string[]): number {
  const size = Number(whole.replace(",", ".")) + Number(minutes) / 60 + Number(seconds) / 3600;
  return sign === "-" || /[SW]/i.test(letter) ? -size : size;
}

/** Six decimal places are a tenth of a metre. */
export function roundPoint({ lat, lng }: Point): Point {
  return { lat: Number(lat.toFixed(6)), lng: Number(lng.toFixed(6)) };
}

function fromLink(link: string): Point | null {
  const plain = link.replace(/%([2-7][\dA-F])/gi, (_, code: string) =>
    String.fromCharCode(parseInt(code, 16)),
  );
  const found = LINK_PATTERNS.map((pattern) => pattern.exec(plain)).find(Boolean);
  return found ? { lat: Number(found[1]), lng: Number(found[2]) } : null;
}

function fromPair(text: string): Point | null {
  const found = PAIR.exec(text.replace(/\b(lat(itude)?|lo?ng(itude)?|lon)\b ?[:=]? ?|[()[\]]/gi, "").trim());
  if (!found) return null;
  const [first, second] = [degrees(found.slice(1, 6)), degrees(found.slice(6))];
  return /[EW]/i.test(found[5] ?? "") ? { lat: second, lng: first } : { lat: first, lng: second };
}

/** The point in pasted coordinates or a maps link, or what to do instead. It may still lie outside Australia. */
export function readPoint(pasted: string): { point: Point } | { problem: string } {
  const text = pasted.replace(/[−–—]/g, "-").replace(/\s+/g, " ").trim();
  const isLink = /^geo:|:\/\/|\.[a-z]+\//i.test(text);
  const point = isLink ? fromLink(text) : fromPair(text);
  if (point) return { point: roundPoint(point) };
  return {
    problem: isLink
      ? "This link holds no coordinates. Open it, then copy the full address from the browser."
      : "Enter latitude and longitude, such as -33.87, 151.21, or paste a maps link.",
  };
}
