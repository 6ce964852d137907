export { Circle, Defs, G, Path, Pattern, Rect, Svg } from "react-native-svg";
