import { Image } from "expo-image";
import { type ReactElement, type ReactNode, useState } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { pictureAt, type PictureSize } from "@shared/media";
import { useOffline } from "@/lib/connectivity";
import { mediaUrl } from "@/lib/links";
import { themedStyles } from "@/theme";
import { AppText } from "./AppText";
import { Button } from "./Button";

interface Props {
  url: string;
  size: PictureSize;
  /** Must give the box its size, so that nothing moves when the picture arrives. */
  style: StyleProp<ViewStyle>;
  /** Drawn if it fails, in place of Retry: for a picture inside something tappable. */
  fallback?: ReactNode;
}

export function Picture({ url, size, style, fallback }: Props): ReactElement {
  const styles = useStyles();
  const uri = mediaUrl(pictureAt(url, size));
  // A failure is remembered with the connection's state, so the picture is tried again when that changes.
  const attempt = `${uri} ${useOffline()}`;
  const [failed, setFailed] = useState<string | null>(null);
  return (
    <View style={[styles.box, style]}>
      {failed !== attempt ? (
        <Image
          source={{ uri }}
          accessibilityLabel=""
          accessible={false}
          contentFit="cover"
          onError={() => setFailed(attempt)}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        (fallback ?? (
          <>
            <AppText variant="detail" colour="textMuted" centred>
              The picture could not be loaded.
            </AppText>
            <Button label="Retry" variant="plain" small onPress={() => setFailed(null)} />
          </>
        ))
      )}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  box: {
    overflow: "hidden",
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: colours.greenTint,
  },
}));
