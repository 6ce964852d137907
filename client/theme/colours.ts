const light = {
  page: "#F3EEE4",
  card: "#FFFFFF",
  header: "#1B4332",
  headerEnd: "#2D5A45",
  onHeader: "#FFFFFF",
  onHeaderMuted: "#D5E2DA",
  headerButton: "rgba(255, 255, 255, 0.12)",
  text: "#1C1714",
  textMuted: "#6F665B",
  divider: "#E5E0D6",
  fieldBorder: "#8F867A",
  green: "#2D7A4E",
  onGreen: "#FFFFFF",
  greenTint: "#EFF8F2",
  /** Green for small text on the page colour, where `green` falls just short of 4.5 to 1. */
  greenText: "#276B44",
  gold: "#D4AF37",
  onGold: "#0D2818",
  goldText: "#7D6315",
  goldTint: "#F6F0E1",
  danger: "#C0392B",
  onDanger: "#FFFFFF",
  dangerTint: "#FCF1EF",
  tabBar: "#1F4B3B",
  tabActive: "#DDB868",
  tabInactive: "#B8C2BC",
  scrim: "rgba(0, 0, 0, 0.4)",
  /** Behind video. */
  stage: "#000000",
};

export type Colours = typeof light;
export type ColourName = keyof Colours;

const dark: Colours = {
  ...light,
  page: "#121212",
  card: "#1E1E1E",
  header: "#0D2818",
  headerEnd: "#1A3A28",
  text: "#E8E3D9",
  textMuted: "#9A9287",
  divider: "#2A2A2A",
  fieldBorder: "#77716A",
  green: "#4CB27A",
  onGreen: "#0D2818",
  greenTint: "#1A2E22",
  greenText: "#4CB27A",
  goldText: "#D4AF37",
  goldTint: "#2E2814",
  danger: "#F07166",
  onDanger: "#2A0B08",
  dangerTint: "#331B19",
  tabBar: "#0D2818",
};

export const PALETTES = { light, dark };
export type Scheme = keyof typeof PALETTES;
