import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import type { Podcast } from "@shared/schemas/publication";
import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { ChipGroup } from "@/components/Chip";
import { IconButton } from "@/components/IconButton";
import { InlineMessage } from "@/components/InlineMessage";
import { Slider } from "@/components/Slider";
import { useCopy } from "@/hooks/useShelf";
import { useOffline } from "@/lib/connectivity";
import { isUnderWay, useNowPlaying } from "@/stores/nowPlaying";
import { episodeShelf } from "./downloads";
import { formatPosition } from "./durations";
import { play, seek, setSpeed, SPEEDS, useListening } from "./player";

const SKIP_SEC = 15;
const SPEED_OPTIONS = SPEEDS.map((value) => ({ value, label: `${value}x` }));

export function PlayerCard({ episode }: { episode: Podcast }): ReactElement {
  const playing = useNowPlaying(({ current }) => (current?.episode.id === episode.id ? current : null));
  const { speed, positions } = useListening();
  const offline = useOffline();
  const copy = useCopy(episodeShelf, episode.id);
  const position = playing?.position ?? positions[episode.id] ?? 0;
  const duration = Math.max(playing?.duration ?? episode.durationSec, position);
  const skip = (seconds: number): void => seek(episode, Math.min(duration, Math.max(0, position + seconds)));
  const underWay = isUnderWay(playing?.phase);

  return (
    <Card>
      <View>
        <Slider
          label="Seek"
          valueText={`${formatPosition(position)} of ${formatPosition(duration)}`}
          value={Math.floor(position)}
          min={0}
          max={Math.floor(duration)}
          onChange={(next) => seek(episode, next)}
        />
        <View style={styles.times}>
          {[position, duration].map((seconds, index) => (
            <AppText key={index} variant="detail" colour="textMuted" style={styles.time}>
              {formatPosition(seconds)}
            </AppText>
          ))}
        </View>
      </View>
      <View style={styles.controls}>
        <Button
          label={`−${SKIP_SEC}`}
          spokenLabel={`Skip back ${SKIP_SEC} seconds`}
          variant="secondary"
          small
          onPress={() => skip(-SKIP_SEC)}
        />
        <IconButton
          icon={underWay ? "pause" : "play"}
          label={underWay ? "Pause" : "Play"}
          variant="filled"
          size={68}
          busy={playing?.phase === "waiting"}
          onPress={() => (underWay ? playing?.pause() : play(episode))}
        />
        <Button
          label={`+${SKIP_SEC}`}
          spokenLabel={`Skip forward ${SKIP_SEC} seconds`}
          variant="secondary"
          small
          onPress={() => skip(SKIP_SEC)}
        />
      </View>
      <View style={styles.controls}>
        <ChipGroup label="Speed" options={SPEED_OPTIONS} value={speed} onChange={setSpeed} />
      </View>
      {playing?.phase === "failed" && (
        <InlineMessage
          text={
            offline && !copy
              ? "You're offline, and this episode has not been downloaded."
              : "The audio could not be loaded."
          }
        >
          <Button label="Retry" variant="plain" small onPress={() => play(episode)} />
        </InlineMessage>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  times: { flexDirection: "row", justifyContent: "space-between" },
  time: { fontVariant: ["tabular-nums"] },
  controls: { flexDirection: "row", alignItems: "center", justifyContent: "space-evenly" },
});
