import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import type { Podcast } from "@shared/schemas/publication";
import { formatAge } from "@shared/time/format";
import { MINUTE } from "@shared/time/wallClock";
import { Badge } from "@/components/Badge";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { DownloadProgress } from "@/components/DownloadProgress";
import { IconButton } from "@/components/IconButton";
import { InlineMessage } from "@/components/InlineMessage";
import { ListRow } from "@/components/ListRow";
import { RemoveDownload } from "@/components/RemoveDownload";
import { useClock } from "@/hooks/useClock";
import { useCopy, useTransfer } from "@/hooks/useShelf";
import { isUnderWay, useNowPlaying } from "@/stores/nowPlaying";
import { episodeShelf } from "./downloads";
import { formatLength } from "./durations";

interface Props {
  episode: Podcast;
  onPress?(): void;
}

/** An episode's title and length, with its download: to start, to follow, to cancel or to remove. */
export function EpisodeRow({ episode, onPress }: Props): ReactElement {
  const { id, title } = episode;
  const copy = useCopy(episodeShelf, id);
  const transfer = useTransfer(episodeShelf, id);
  const playing = useNowPlaying(({ current }) => current?.episode.id === id && isUnderWay(current.phase));
  const age = useClock(MINUTE, (now) => formatAge(Date.parse(episode.publishedAt), now));
  const download = (): void => void episodeShelf.download(episode);

  const action =
    transfer && transfer.failure === undefined ? (
      <IconButton
        icon="close"
        label={`Cancel download of ${title}`}
        onPress={() => episodeShelf.cancel(id)}
      />
    ) : copy ? (
      <RemoveDownload title={title} onRemove={() => void episodeShelf.remove(id)} />
    ) : (
      <IconButton icon="cloud-download-outline" label={`Download ${title}`} onPress={download} />
    );

  const note = !transfer ? (
    copy &&
    copy.audioUrl !== episode.audioUrl && (
      <InlineMessage tone="gold" text="This recording has changed since you downloaded it.">
        <Button label="Download again" variant="plain" small onPress={download} />
      </InlineMessage>
    )
  ) : transfer.failure === undefined ? (
    <DownloadProgress percent={transfer.percent} />
  ) : (
    <InlineMessage text={transfer.failure}>
      <Button
        label="Retry"
        spokenLabel={`Retry download of ${title}`}
        variant="plain"
        small
        onPress={download}
      />
    </InlineMessage>
  );

  return (
    <Card flush>
      <ListRow
        icon={playing ? "volume-high-outline" : "mic-outline"}
        tone={playing ? "gold" : "green"}
        title={title}
        detail={episode.durationSec > 0 ? `${formatLength(episode.durationSec)} · ${age}` : age}
        onPress={onPress}
        action={action}
      >
        {copy && <Badge label="Downloaded" />}
      </ListRow>
      {note && <View style={styles.note}>{note}</View>}
    </Card>
  );
}

const styles = StyleSheet.create({ note: { paddingHorizontal: 14, paddingBottom: 14 } });
