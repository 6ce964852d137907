import sharp, { type Sharp } from "sharp";
import {
  arch,
  at,
  birds,
  cloud,
  crescent,
  eightPoints,
  glow,
  gumTree,
  HEIGHT,
  lantern,
  mosque,
  repeat,
  ridge,
  scatter,
  shimmer,
  sky,
  stars,
  sun,
  tiled,
  towers,
  WIDTH,
} from "./drawing";

function tent(canvas: string, shade: string): string {
  return `<path d="M0-190 210-170 340 0H130Z" fill="${shade}"/><path d="M-150 0 0-190 150 0Z" fill="${canvas}"/>
    <path d="M-58 0Q-14-60 0-140 14-60 58 0Z" fill="#FFE6A3"/>`;
}

const FIRE = `${glow(0, -40, 300, "#FF9F45")}<path d="M-60 14 60-10M-60-10 60 14" stroke="#4A2A1A" stroke-width="18" stroke-linecap="round"/>
  <path d="M0-6C-70-16-44-76-22-92-20-70 0-110 4-146 50-100 76-16 0-6Z" fill="#FF8A3D"/>
  <path d="M0-8C-34-16-16-54 2-76 22-52 36-16 0-8Z" fill="#FFE08A"/>`;

const SAPLING = `<ellipse rx="52" ry="13" fill="#5B3D28"/><path d="M0 0V-92" stroke="#E5F2B8" stroke-width="7"/>
  <path d="M0-52C-50-50-62-86-62-104-26-104 0-88 0-52ZM0-80C4-124 34-140 68-140 66-108 46-80 0-80Z" fill="#C4E27A"/>`;

const SAILING_BOAT = `<path d="M-90 0H100L70 32H-64Z" fill="#17324D"/><path d="M6-10V-220Q90-110 92-10Z" fill="#FFF9EE"/>
  <path d="M-6-10V-180L-84-10Z" fill="#F28E63"/>`;

const STUMPS = `<path d="M-34 0V-230M0 0V-230M34 0V-230" stroke="#FBEFD0" stroke-width="15" stroke-linecap="round"/>
  <path d="M-36-243H-4M4-243H36" stroke="#D9A441" stroke-width="9" stroke-linecap="round"/>
  <g transform="translate(-170 0) rotate(24)"><rect x="-27" y="-200" width="54" height="200" rx="16" fill="#EBC98B"/>
  <rect x="-8" y="-290" width="16" height="100" rx="7" fill="#1B4332"/></g>
  <circle cx="130" cy="-22" r="28" fill="#C0392B"/><path d="M116-46q22 22 12 52" fill="none" stroke="#FBEFD0" stroke-width="3"/>`;

const BOOK_ON_STAND = `<path d="M-190-150 150 0H90L-210-128ZM190-150-150 0H-90L210-128Z" fill="#6B4226"/>
  <path d="M0-84-226-176-214-196 0-110 214-196 226-176Z" fill="#1B4332"/>
  <path d="M0-98C-50-160-130-160-210-192L-186-236C-110-214-40-214 0-140 40-214 110-214 186-236L210-192C130-160 50-160 0-98Z" fill="#FFF8E7"/>
  <path d="M0-140v42" stroke="#D4AF37" stroke-width="5"/>`;

const ARCHES = repeat(3, (n) => arch(330 + n * 470, 760, 370, 660));

const ROSETTE = ["#E9C46A", "#0F4C5C", "#F6EFDD", "#2A9D8F", "#E76F51"]
  .map(
    (colour, n) =>
      `<g transform="rotate(${n * 22.5})">${eightPoints(200 * 0.74 ** n, `fill="${colour}"`)}</g>`,
  )
  .join("");

const SCENES = {
  mosqueAtDusk: `${sky("#1D2B53", "#5B4B8A", "#D9748A", "#FBC687")}${stars(70, 300)}
    ${crescent(1290, 190, 1.4, "#FFF3D0")}${glow(800, 660, 700, "#FFD9A0")}${ridge(650, 26, 190, "#8A5A86")}
    ${at(800, 730, 1.12, mosque("#241B3F", "#2E2350", "#FFD27D"))}
    ${at(170, 740, 0.9, gumTree("#241B3F", "#241B3F"))}${at(1450, 740, 0.72, gumTree("#241B3F", "#241B3F"))}
    ${ridge(728, 0, 1, "#1A1533")}${shimmer(800, 748, "#FFD27D")}`,

  mosqueAtDawn: `${sky("#7FB7C9", "#CDE3DC", "#FDE7BE", "#F9C784")}${sun(380, 520, 95, "#FFF6DC")}
    ${cloud(260, 230, 1.2)}${cloud(1400, 170, 0.8)}${birds(520, 170, "#3F6B63")}
    ${ridge(600, 40, 210, "#A9C7B0")}${ridge(680, 30, 260, "#76A98B")}
    ${at(1010, 750, 1.08, mosque("#FFFBF0", "#2D7A4E", "#C89B3C"))}${ridge(752, 6, 300, "#3E8560")}
    ${at(230, 810, 1.05, gumTree("#EFE3CB", "#1F5C40", "#2F7953"))}${ridge(830, 22, 240, "#1B4332")}`,

  lanterns: `${sky("#0A2A22", "#124034", "#1B5443")}
    ${tiled(200, eightPoints(100, 'fill="none" stroke="#D4AF37" stroke-opacity=".16" stroke-width="3"'))}
    ${at(190, 170, 0.8, lantern("#A87F2A", "#FFE9A8"))}${at(1410, 250, 0.85, lantern("#A87F2A", "#FFE9A8"))}
    ${at(480, 320, 1.15, lantern("#C79A35", "#FFE9A8"))}${at(1130, 130, 1.1, lantern("#C79A35", "#FFE9A8"))}
    ${at(810, 220, 1.65, lantern("#DDB548", "#FFF3C9"))}`,

  camp: `${sky("#0B1736", "#16335F", "#2F6688", "#6FA9A6")}${stars(190, 520)}${crescent(330, 190, 1.2, "#FFF3D0")}
    ${ridge(520, 62, 170, "#24507A")}${ridge(610, 44, 230, "#193A5C")}${ridge(710, 14, 300, "#10263F")}
    ${at(130, 760, 1.35, gumTree("#091729", "#091729"))}${at(1490, 750, 1.15, gumTree("#091729", "#091729"))}
    ${at(1090, 735, 0.8, tent("#4FA58B", "#2F7563"))}${at(470, 775, 1.2, tent("#F2A14C", "#C46F32"))}
    ${at(985, 810, 0.95, FIRE)}`,

  planting: `${sky("#8FD0E0", "#CDEBE5", "#F7F3D0")}${sun(1240, 230, 80, "#FFF1B0")}${cloud(380, 220, 1.4)}
    ${cloud(900, 150, 0.8)}${ridge(470, 46, 220, "#9CCBA8")}
    ${repeat(7, (n) => at(120 + n * 230, 560, 0.34 + scatter(n) * 0.2, gumTree("#5E8F6C", "#69A77C")))}
    ${ridge(560, 24, 280, "#6DB072")}${at(330, 700, 1.5, gumTree("#F3E6CE", "#2D7A4E", "#47996A"))}
    ${ridge(680, 26, 330, "#3F8F58")}${repeat(4, (n) => at(690 + n * 230, 750 + n * 26, 0.8 + n * 0.24, SAPLING))}`,

  coast: `${sky("#F7B99B", "#FBD9B5", "#FFF0D2")}${sun(560, 400, 110, "#FFFBEA")}${cloud(1180, 200, 1.2)}
    ${birds(170, 150, "#8A5A4E")}${ridge(470, 0, 1, "#5DB7BE")}${shimmer(560, 484, "#FFFBEA")}
    <path d="M1600 330C1480 320 1430 380 1370 420S1260 460 1220 474H1600Z" fill="#3E7F7C"/>
    ${at(1000, 560, 1.2, SAILING_BOAT)}${ridge(610, 12, 70, "#3A9DAE")}${ridge(690, 16, 95, "#23849C")}
    ${ridge(775, 22, 150, "#F4FBF7")}${ridge(800, 22, 190, "#EFCF9A")}`,

  city: `${sky("#14284B", "#2F5D8A", "#8FB1C0", "#F6C99A")}${stars(50, 240)}${sun(330, 560, 70, "#FFE2B0")}
    ${towers(660, 520, "#4A6F94", "#7C9BB6")}${at(-36, 0, 1.03, towers(642, 370, "#182C4B", "#FFD98A"))}
    ${ridge(660, 0, 1, "#10203A")}${shimmer(330, 680, "#FFE2B0")}${shimmer(900, 680, "#FFD98A")}
    ${at(1290, 800, 0.8, SAILING_BOAT)}`,

  outback: `${sky("#5A3B73", "#C65D6B", "#F4A259", "#FBDD9A")}${sun(1080, 450, 130, "#FFF0C2")}
    ${birds(480, 170, "#4A2545")}${ridge(540, 44, 130, "#C8674F")}${ridge(620, 36, 210, "#A4463C")}
    ${ridge(700, 16, 300, "#73302F")}
    <path d="M1010 700C760 740 1120 770 640 900H1060C1330 770 880 745 1040 700Z" fill="#E8A064"/>
    ${at(300, 830, 1.6, gumTree("#2F1620", "#2F1620"))}${at(1420, 750, 0.6, gumTree("#451F26", "#451F26"))}`,

  oval: `${sky("#5FB0DD", "#A8DAEE", "#E9F6EE")}${cloud(300, 220, 1.3)}${cloud(1300, 180, 1.1)}
    ${repeat(10, (n) => at(40 + n * 170, 570, 0.6 + scatter(n + 4) * 0.35, gumTree("#D9CDB4", "#3C8463", "#58A07A")))}
    ${ridge(556, 0, 1, "#63B35F")}${repeat(80, (n) => `<path d="M${n * 20 + 4} 562v-36l6-8 6 8v36Z" fill="#fff"/>`)}
    ${repeat(3, (n) => `<rect y="${590 + n * n * 22 + n * 60}" width="${WIDTH}" height="${30 + n * 22}" fill="#56A655"/>`)}
    <path d="M730 610H930L1280 900H380Z" fill="#D8C08A"/>${at(850, 790, 1.6, STUMPS)}`,

  study: `${sky("#F9D9A0", "#FDEBC8", "#F6C98B")}${sun(800, 400, 80, "#FFFDF2")}${ridge(600, 30, 160, "#D9B583")}
    ${at(330, 690, 0.42, mosque("#B98A5E", "#B98A5E", "#FDEBC8"))}${at(1280, 720, 0.9, gumTree("#A57A52", "#B98A5E"))}
    ${ridge(690, 4, 200, "#C79D6C")}<path d="M0 0H1600V900H0Z${ARCHES}" fill-rule="evenodd" fill="#9C4A34"/>
    <path d="${ARCHES}" fill="none" stroke="#E9C46A" stroke-width="12"/>${ridge(754, 0, 1, "#5C2A22")}
    ${repeat(4, (n) => at(95 + n * 470, 130, 1, eightPoints(52, 'fill="#E9C46A"') + eightPoints(28, 'fill="#9C4A34"')))}
    ${at(800, 840, 1.35, BOOK_ON_STAND)}`,

  tiles: `${sky("#0F4C5C")}${tiled(400, ROSETTE + at(200, 200, 1, eightPoints(78, 'fill="#2A9D8F"') + eightPoints(40, 'fill="#F6EFDD"')))}`,
};

export type Scene = keyof typeof SCENES;

function canvas(shapes: string): Sharp {
  return sharp(
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}">${shapes}</svg>`,
    ),
  );
}

export function illustration(scene: Scene): Promise<Buffer> {
  return canvas(SCENES[scene]).jpeg({ quality: 95, chromaSubsampling: "4:4:4" }).toBuffer();
}

const COVER = { width: 636, height: HEIGHT };
const FONT_FILE = "node_modules/@expo-google-fonts/cairo/700Bold/Cairo_700Bold.ttf";

function lettering(text: string, size: number, colour: string): Promise<Buffer> {
  const markup = `<span foreground="${colour}">${text}</span>`;
  return sharp({ text: { text: markup, font: `Cairo Bold ${size}`, fontfile: FONT_FILE, rgba: true } })
    .png()
    .toBuffer();
}

/** The middle of a scene in the shape of an A4 page, under a masthead. */
export async function cover(scene: Scene, masthead: string, issue: string): Promise<Buffer> {
  const band = `<rect width="${WIDTH}" height="210" fill="#1B4332"/><rect y="210" width="${WIDTH}" height="8" fill="#D4AF37"/>`;
  return canvas(at(80, 90, 0.9, SCENES[scene]) + band)
    .extract({ ...COVER, left: (WIDTH - COVER.width) / 2, top: 0 })
    .composite([
      { input: await lettering(masthead, 88, "#FFFFFF"), left: 44, top: 44 },
      { input: await lettering(issue, 36, "#DDB868"), left: 48, top: 146 },
    ])
    .jpeg({ quality: 90 })
    .toBuffer();
}
