import { hash } from "node:crypto";
import fs from "node:fs";
import glyphs from "@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Ionicons.json";
import subsetFont from "subset-font";
import { sourceFiles } from "./files";

type Range = [first: number, last: number];

// A browser fetches a face only when the page shows a character in its ranges.
const LATIN: Range[] = [
  [0x20, 0x7e],
  [0xa0, 0xb7],
  [0xd7, 0xd7],
  [0x2010, 0x2027],
];
const ACCENTED: Range[] = [
  [0xb8, 0xd6],
  [0xd8, 0x2ff],
  [0x1e00, 0x1eff],
];
const ARABIC: Range[] = [
  [0x20, 0x20],
  [0x600, 0x6ff],
  [0x750, 0x77f],
  [0x200c, 0x200f],
  [0xfb50, 0xfdff],
  [0xfe70, 0xfeff],
];

interface Face {
  family: string;
  weight: number;
  file: string;
  ranges: Range[];
  /** The first screen uses it. */
  early?: boolean;
}

function cairo(weight: number, style: string): Face[] {
  const face = {
    family: "Cairo",
    weight,
    file: `@expo-google-fonts/cairo/${weight}${style}/Cairo_${weight}${style}.ttf`,
  };
  // Of two faces with the same character the later wins, so the space comes from the Latin one.
  return [
    { ...face, ranges: ARABIC },
    { ...face, ranges: ACCENTED },
    { ...face, ranges: LATIN, early: true },
  ];
}

function iconsInUse(): [name: string, code: number][] {
  const source = sourceFiles("client")
    .filter((file) => /\.tsx?$/.test(file))
    .map((file) => fs.readFileSync(file, "utf8"));
  const quoted = new Set(source.join("").match(/(?<=")[a-z-]+(?=")/g));
  return Object.entries(glyphs).filter(([name]) => quoted.has(name));
}

function characters(ranges: Range[]): string {
  return ranges
    .map(([first, last]) =>
      String.fromCodePoint(...Array.from({ length: last - first + 1 }, (_, step) => first + step)),
    )
    .join("");
}

/** Writes WOFF2 subsets, and returns the tags that load them without holding up the first paint, and draw the icons. */
export async function buildFonts(folder: string): Promise<string> {
  const icons = iconsInUse();
  const faces: Face[] = [
    ...cairo(400, "Regular"),
    ...cairo(700, "Bold"),
    {
      family: "Amiri",
      weight: 400,
      file: "@expo-google-fonts/amiri/400Regular/Amiri_400Regular.ttf",
      ranges: [...LATIN, ...ARABIC],
    },
    {
      family: "Ionicons",
      weight: 400,
      file: "@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/Ionicons.ttf",
      ranges: icons.map(([, code]) => [code, code]),
      early: true,
    },
  ];
  fs.mkdirSync(`${folder}/fonts`);
  const rules = icons.map(([name, code]) => `[data-icon=${name}]::before{content:"\\${code.toString(16)}"}`);
  const preloads: string[] = [];
  for (const { family, weight, file, ranges, early } of faces) {
    const font = await subsetFont(fs.readFileSync(require.resolve(file)), characters(ranges), {
      targetFormat: "woff2",
    });
    const url = `/fonts/${family}-${hash("sha256", font).slice(0, 16)}.woff2`;
    fs.writeFileSync(folder + url, font);
    const loading =
      family === "Ionicons"
        ? "font-display:block"
        : `font-display:swap;unicode-range:${ranges.map((range) => `U+${range.map((code) => code.toString(16)).join("-")}`)}`;
    rules.push(`@font-face{font-family:${family};font-weight:${weight};src:url(${url});${loading}}`);
    if (early) preloads.push(`<link rel="preload" as="font" crossorigin href="${url}">`);
  }
  return `${preloads.join("")}<style>${rules.join("")}</style>`;
}
