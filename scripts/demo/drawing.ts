// The parts from which the demo's pictures are drawn, as SVG on a 1600 by 900 canvas.

export const WIDTH = 1600;
export const HEIGHT = 900;

export function repeat(count: number, draw: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => draw(index)).join("");
}

/** Looks random between 0 and 1, and is the same on every run. */
export function scatter(seed: number): number {
  return Math.abs(Math.sin(seed * 127.1 + 3.7) * 43758.5453) % 1;
}

export function at(x: number, y: number, scale: number, shapes: string): string {
  return `<g transform="translate(${x} ${y}) scale(${scale})">${shapes}</g>`;
}

export function sky(...colours: string[]): string {
  const stops = colours.map(
    (colour, index) => `<stop offset="${index / colours.length}" stop-color="${colour}"/>`,
  );
  return `<linearGradient id="sky" x2="0" y2="1">${stops.join("")}</linearGradient>
    <rect width="${WIDTH}" height="${HEIGHT}" fill="url(#sky)"/>`;
}

export function glow(x: number, y: number, radius: number, colour: string): string {
  const id = `glow${colour.slice(1)}`;
  return `<radialGradient id="${id}"><stop stop-color="${colour}" stop-opacity=".6"/>
    <stop offset="1" stop-color="${colour}" stop-opacity="0"/></radialGradient>
    <circle cx="${x}" cy="${y}" r="${radius}" fill="url(#${id})"/>`;
}

export function sun(x: number, y: number, radius: number, colour: string): string {
  return `${glow(x, y, radius * 4, colour)}<circle cx="${x}" cy="${y}" r="${radius}" fill="${colour}"/>`;
}

export function crescent(x: number, y: number, scale: number, colour: string): string {
  return at(x, y, scale, `<path d="M14-48A50 50 0 1 0 48 14 39 39 0 1 1 14-48Z" fill="${colour}"/>`);
}

export function stars(count: number, lowest: number): string {
  return repeat(count, (n) => {
    const place = `cx="${scatter(n) * WIDTH}" cy="${scatter(n + 500) * lowest}"`;
    return `<circle ${place} r="${1.2 + scatter(n + 900) ** 3 * 3}" fill="#fff" opacity="${0.3 + scatter(n + 70) * 0.6}"/>`;
  });
}

/** A band that rolls along at height `y` and fills the picture below it: a hill, a dune or a wave. */
export function ridge(y: number, swing: number, length: number, colour: string): string {
  const height = (x: number): number =>
    y + swing * (Math.sin(x / length + y) + 0.4 * Math.sin(x / length / 0.43));
  return `<path d="M0 ${HEIGHT}${repeat(161, (n) => `L${n * 10} ${height(n * 10)}`)}V${HEIGHT}Z" fill="${colour}"/>`;
}

export function cloud(x: number, y: number, scale: number, colour = "#fff"): string {
  const outline = "M-120 0a34 34 0 0 1 28-56 56 56 0 0 1 104-26 44 44 0 0 1 68 24 30 30 0 0 1 22 58Z";
  return at(x, y, scale, `<path d="${outline}" fill="${colour}" opacity=".8"/>`);
}

export function birds(x: number, y: number, colour: string): string {
  const bird = `<path d="M-22 0q12-14 22 2 10-16 22-2" fill="none" stroke="${colour}" stroke-width="4" stroke-linecap="round"/>`;
  return repeat(5, (n) => at(x + n * 58, y + scatter(n + x) * 90, 0.6 + scatter(n + y) * 0.6, bird));
}

/** The outline of a pointed arch that stands on (x, y). */
export function arch(x: number, y: number, width: number, height: number): string {
  const half = width / 2;
  const rise = width * 0.7;
  return `M${x - half} ${y}v${rise - height}c0 ${-rise * 0.6} ${half * 0.7} ${-rise * 0.7} ${half} ${-rise}
    c${half * 0.3} ${rise * 0.3} ${half} ${rise * 0.4} ${half} ${rise}V${y}Z`;
}

export function mosque(wall: string, roof: string, light: string): string {
  const dome = `<path d="M-100 0C-150-90-50-140 0-196 50-140 150-90 100 0Z" fill="${roof}"/>
    <path d="M-3-190h6v-40h-6ZM-108 0h216v22h-216Z" fill="${wall}"/>`;
  const minaret = `<path d="M-22 0l5-400h34L22 0ZM-32-290h64l-10 22h-44ZM-28-400h56l-9 20h-38Z" fill="${wall}"/>
    ${at(0, -406, 0.24, dome)}<path d="${arch(0, -316, 12, 40)}${arch(0, -170, 14, 46)}" fill="${light}"/>`;
  const windows = repeat(6, (n) => arch((n < 3 ? -270 : -40) + n * 62, -34, 32, 76));
  return `${at(-205, -168, 0.52, dome)}${at(205, -168, 0.52, dome)}${at(0, -236, 1.1, dome)}
    ${crescent(0, -506, 0.36, roof)}${at(-350, 0, 1, minaret)}${at(350, 0, 1, minaret)}
    <path d="M-340 0v-158h215v-58h250v58h215V0Z" fill="${wall}"/>
    <path d="${arch(0, 0, 96, 164)}${windows}" fill="${light}"/>`;
}

export function gumTree(trunk: string, leaves: string, lit = leaves): string {
  const crowns = [
    [-78, -190, 66],
    [74, -216, 72],
    [-8, -276, 84],
  ] as const;
  const crown = ([x, y, size]: (typeof crowns)[number]): string =>
    `<ellipse cx="${x}" cy="${y}" rx="${size}" ry="${size * 0.62}" fill="${leaves}"/>
    <ellipse cx="${x - 10}" cy="${y - 14}" rx="${size * 0.72}" ry="${size * 0.4}" fill="${lit}"/>`;
  return `<path d="M0 0C8-90-10-150-6-250M2-90C-20-130-60-140-76-180M0-120C30-160 60-160 72-200"
    fill="none" stroke="${trunk}" stroke-width="13" stroke-linecap="round"/>${crowns.map(crown).join("")}`;
}

export function lantern(metal: string, light: string): string {
  return `${glow(0, 130, 280, light)}<path d="M0-900V0" stroke="${metal}" stroke-width="4"/>
    <path d="M0-8C14 26 52 30 60 66H-60C-52 30-14 26 0-8ZM-72 72H72L54 214H-54ZM-60 220H60L22 252 0 286-22 252Z" fill="${metal}"/>
    <path d="${arch(0, 202, 42, 118)}${arch(-42, 202, 18, 100)}${arch(42, 202, 18, 100)}" fill="${light}"/>`;
}

/** Two squares, one turned by 45 degrees. */
export function eightPoints(radius: number, paint: string): string {
  const corner = (n: number): string => {
    const reach = n % 2 ? radius * 0.7654 : radius;
    return `${reach * Math.cos((n * Math.PI) / 8)},${reach * Math.sin((n * Math.PI) / 8)} `;
  };
  return `<polygon points="${repeat(16, corner)}" ${paint}/>`;
}

export function tiled(size: number, tile: string): string {
  const across = WIDTH / size + 1;
  return repeat(across * 10, (n) => at((n % across) * size, Math.floor(n / across) * size + 50, 1, tile));
}

export function towers(y: number, tallest: number, wall: string, light: string): string {
  return repeat(21, (n) => {
    const x = n * 78 - 10;
    const height = tallest * (0.25 + scatter(n + tallest) * 0.75) * (1 - Math.abs(n - 11) / 17);
    const pane = (p: number): string =>
      scatter(n * 91 + p) > 0.5
        ? `M${x + 12 + (p % 3) * 18} ${y - height + 16 + Math.floor(p / 3) * 26}h9v12h-9Z`
        : "";
    return `<rect x="${x}" y="${y - height}" width="70" height="${height}" fill="${wall}"/>
      <path d="${repeat(Math.floor(height / 30) * 3, pane)}" fill="${light}"/>`;
  });
}

/** Streaks of light on water, widening towards the viewer. */
export function shimmer(x: number, y: number, colour: string): string {
  return repeat(9, (n) => {
    const width = 90 + n * 26 + scatter(n) * 110;
    const left = x - width / 2 + (scatter(n + 9) - 0.5) * 70;
    return `<rect x="${left}" y="${y + n * 24}" width="${width}" height="7" rx="4" fill="${colour}" opacity="${0.75 - n * 0.07}"/>`;
  });
}
