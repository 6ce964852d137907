import type { ReactElement } from "react";
import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { QueryView } from "@/components/QueryView";
import { Screen } from "@/components/Screen";
import { orCopy, useCopy } from "@/hooks/useShelf";
import type { ScreenProps } from "@/navigation/types";
import { useEpisode } from "@/queries/publications";
import { episodeShelf } from "./downloads";
import { EpisodeRow } from "./EpisodeRow";
import { PlayerCard } from "./PlayerCard";

export function EpisodeScreen({ route }: ScreenProps<"Episode">): ReactElement {
  const query = useEpisode(route.params.id);
  const copy = useCopy(episodeShelf, route.params.id);
  return (
    <Screen title="Episode" updatedAt={query.dataUpdatedAt}>
      <QueryView query={orCopy(query, copy)}>
        {(episode) => (
          <>
            <EpisodeRow episode={episode} />
            <PlayerCard episode={episode} />
            {episode.description ? (
              <Card>
                <AppText selectable>{episode.description}</AppText>
              </Card>
            ) : null}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
