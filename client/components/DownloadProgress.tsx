import type { ReactElement } from "react";
import { View } from "react-native";
import { themedStyles } from "@/theme";
import { AppText } from "./AppText";

/** The percentage is null while the file's size is unknown. */
export function DownloadProgress({ percent }: { percent: number | null }): ReactElement {
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Downloading"
      aria-valuenow={percent ?? undefined}
      style={styles.box}
    >
      <AppText variant="detail" colour="textMuted">
        {percent === null ? "Downloading…" : `Downloading… ${percent}%`}
      </AppText>
      <View style={styles.track}>
        <View style={[styles.done, { width: `${percent ?? 0}%` }]} />
      </View>
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  box: { gap: 4 },
  track: { height: 6, borderRadius: 3, overflow: "hidden", backgroundColor: colours.divider },
  done: { height: "100%", backgroundColor: colours.green },
}));
