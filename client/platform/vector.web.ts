// A browser draws these itself, which keeps react-native-svg out of the first download.
export const Circle = "circle";
export const Defs = "defs";
export const G = "g";
export const Path = "path";
export const Pattern = "pattern";
export const Rect = "rect";
export const Svg = "svg";
