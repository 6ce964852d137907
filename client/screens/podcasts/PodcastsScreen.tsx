import type { ReactElement } from "react";
import { ListScreen } from "@/components/ListScreen";
import { useWithCopies } from "@/hooks/useShelf";
import type { ScreenProps } from "@/navigation/types";
import { useEpisodes } from "@/queries/publications";
import { episodeShelf } from "./downloads";
import { EpisodeRow } from "./EpisodeRow";

export function PodcastsScreen({ navigation }: ScreenProps<"Podcasts">): ReactElement {
  const query = useEpisodes();
  const data = useWithCopies(episodeShelf, query.data);
  return (
    <ListScreen
      title="Podcasts"
      query={{ ...query, data }}
      empty={{ icon: "mic-outline", message: "No episodes yet", hint: "New podcasts will appear here." }}
      renderItem={(episode) => (
        <EpisodeRow episode={episode} onPress={() => navigation.navigate("Episode", { id: episode.id })} />
      )}
    />
  );
}
