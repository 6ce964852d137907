import type { Scheme } from "./colours";

const light = {
  sea: "#B9DAE3",
  shallows: "#C9E4E9",
  coast: "#8DB8BF",
  land: "#E6EFDB",
  abroad: "#DEE4DE",
  builtUp: "#FBF9F2",
  crowded: "#F6F1E2",
  inner: "#F1E8D1",
  halo: "#F7F6EC",
  edge: "#D3CDBF",
  ring: "#3A6BB5",
  border: "#9DAA8E",
  town: "#3B352E",
  suburb: "#655D53",
  state: "#5F7255",
  pinName: "#1F5F3B",
  pinEdge: "#FFFFFF",
  shadow: "rgba(13, 40, 24, 0.35)",
  me: "#2F6FD0",
  meHalo: "rgba(47, 111, 208, 0.16)",
};

export type MapColours = typeof light;

const dark: MapColours = {
  sea: "#0B1D27",
  shallows: "#122A34",
  coast: "#35535A",
  land: "#223127",
  abroad: "#1A2325",
  builtUp: "#2B302B",
  crowded: "#31352E",
  inner: "#383A31",
  halo: "#282E29",
  edge: "#464B44",
  ring: "#8FB8F2",
  border: "#5C6B58",
  town: "#E0DBD0",
  suburb: "#B5AFA3",
  state: "#8FA088",
  pinName: "#7FD3A4",
  pinEdge: "#121212",
  shadow: "rgba(0, 0, 0, 0.6)",
  me: "#6AA5F7",
  meHalo: "rgba(106, 165, 247, 0.18)",
};

export const MAP_COLOURS: Record<Scheme, MapColours> = { light, dark };
