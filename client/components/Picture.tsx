import { type ReactElement, type ReactNode, useState } from "react";
import { type StyleProp, View, type ViewStyle } from "react-native";
import { pictureAt, type PictureSize } from "@shared/media";
import { useOffline } from "@/lib/connectivity";
import { mediaUrl } from "@/lib/links";
import { themedStyles } from "@/theme";
import { AppText } from "./AppText";
import { Button } from "./Button";
import { CoverImage } from "./CoverImage";

interface Props {
  url: string;
  size: PictureSize;
  /** Must give the box its size, so that nothing moves when the picture arrives. */
  style: StyleProp<ViewStyle>;
  /** Drawn if it fails, in place of Retry: for a picture inside something tappable. */
  fallback?: ReactNode;
}

/** Tried in this order from the size asked for: offline, only a smaller one may be on the device. */
const SIZES: PictureSize[] = ["full", "card", "thumb"];

export function Picture({ url, size, style, fallback }: Props): ReactElement {
  const styles = useStyles();
  // Failures are remembered with the connection's state, so the picture is tried again when that changes.
  const offline = useOffline();
  const attempt = (address: string): string => `${address} ${offline}`;
  const [failed, setFailed] = useState<string[]>([]);
  const link = SIZES.slice(SIZES.indexOf(size))
    .map((each) => pictureAt(url, each))
    .find((each) => !failed.includes(attempt(each)));
  return (
    <View style={[styles.box, style]}>
      {link ? (
        <CoverImage
          uri={mediaUrl(link)}
          onError={() => setFailed([...failed.filter((each) => each.endsWith(`${offline}`)), attempt(link)])}
        />
      ) : (
        (fallback ?? (
          <>
            <AppText variant="detail" colour="textMuted" centred>
              The picture could not be loaded.
            </AppText>
            <Button label="Retry" variant="plain" small onPress={() => setFailed([])} />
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
