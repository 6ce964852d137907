import { Image } from "expo-image";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import type { CoverImageProps } from "./types";

export function CoverImage({ uri, onError }: CoverImageProps): ReactElement {
  return (
    <Image
      source={{ uri }}
      accessibilityLabel=""
      accessible={false}
      contentFit="cover"
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}
