import type { Scheme } from "./colours";

const light = {
  sea: "#C9E0E2",
  shallows: "#D8EAE9",
  coast: "#9DBFC0",
  land: "#FAF7EE",
  abroad: "#E4E6DC",
  builtUp: "#EFE8D5",
  border: "#B3A58C",
  town: "#3B352E",
  suburb: "#6A6156",
  state: "#8A7C63",
  pinName: "#1F5F3B",
  pinEdge: "#FFFFFF",
  shadow: "rgba(13, 40, 24, 0.35)",
  me: "#2F6FD0",
  meHalo: "rgba(47, 111, 208, 0.16)",
};

export type MapColours = typeof light;

const dark: MapColours = {
  sea: "#0C1A20",
  shallows: "#11252C",
  coast: "#35535A",
  land: "#222622",
  abroad: "#181E1F",
  builtUp: "#2E322B",
  border: "#666252",
  town: "#E0DBD0",
  suburb: "#ABA498",
  state: "#8E8974",
  pinName: "#7FD3A4",
  pinEdge: "#121212",
  shadow: "rgba(0, 0, 0, 0.6)",
  me: "#6AA5F7",
  meHalo: "rgba(106, 165, 247, 0.18)",
};

export const MAP_COLOURS: Record<Scheme, MapColours> = { light, dark };
