import type { Podcast } from "@shared/schemas/publication";
import { audioExtension } from "@/lib/fileSignatures";
import { createShelf } from "@/stores/shelf";

export const episodeShelf = createShelf<Podcast>({
  name: "savedEpisodes",
  linkOf: (episode) => episode.audioUrl,
  extensionOf: audioExtension,
});
