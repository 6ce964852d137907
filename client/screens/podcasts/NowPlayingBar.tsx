import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { View } from "react-native";
import { useShallow } from "zustand/react/shallow";
import { AppText } from "@/components/AppText";
import { IconButton } from "@/components/IconButton";
import { Touchable } from "@/components/Touchable";
import { isUnderWay, useNowPlaying } from "@/stores/nowPlaying";
import { GUTTER, themedStyles, WIDTHS } from "@/theme";

const STATUS = {
  waiting: "Loading…",
  playing: "Now playing",
  paused: "Paused",
  failed: "Could not be played",
};

export function NowPlayingBar(): ReactElement | null {
  const styles = useStyles();
  const navigation = useNavigation();
  // Without the position, which changes several times a second.
  const playing = useNowPlaying(useShallow(({ current }) => current && { ...current, position: 0 }));
  if (!playing) return null;
  const { episode, phase, play, pause, stop } = playing;
  return (
    <View role="group" aria-label="Podcast player" style={styles.bar}>
      <View style={styles.row}>
        <Touchable onPress={() => navigation.navigate("Episode", { id: episode.id })} style={styles.text}>
          <AppText variant="caption" colour="tabActive" numberOfLines={1}>
            {STATUS[phase]}
          </AppText>
          <AppText variant="label" colour="onHeader" numberOfLines={1}>
            {episode.title}
          </AppText>
        </Touchable>
        {isUnderWay(phase) ? (
          <IconButton icon="pause" label="Pause" variant="header" onPress={pause} />
        ) : (
          <IconButton
            icon="play"
            label={phase === "failed" ? "Retry" : "Play"}
            variant="header"
            onPress={play}
          />
        )}
        <IconButton icon="close" label="Stop" variant="header" onPress={stop} />
      </View>
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  bar: { alignSelf: "stretch", alignItems: "center", backgroundColor: colours.header },
  row: {
    width: "100%",
    maxWidth: WIDTHS.column,
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    paddingHorizontal: GUTTER,
    paddingVertical: 6,
  },
  text: { flex: 1, justifyContent: "center" },
}));
