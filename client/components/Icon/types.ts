import type glyphs from "@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Ionicons.json";
import type { ColourName } from "@/theme";

/** Write names out whole: the web build keeps only the glyphs whose names it finds in the source. */
export type IconName = keyof typeof glyphs;

export interface IconProps {
  name: IconName;
  size?: number;
  colour?: ColourName;
}
