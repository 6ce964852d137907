import { eq } from "drizzle-orm";
import type { Db } from "@server/db/database";
import { news } from "@server/db/schema";
import type { ApiClient } from "@shared/apiClient";
import { collectionRoutes } from "@shared/routes/collections";
import { DAY } from "@shared/time/wallClock";
import { surfRecording } from "./audio";
import { magazinePdf } from "./magazine";
import { STORIES } from "./news";
import { EPISODE_TITLES } from "./organisation";
import { cover, illustration, type Scene } from "./pictures";
import { upload } from "./upload";

const COVERS: Scene[] = ["lanterns", "mosqueAtDusk", "study", "tiles"];
const FICTION = "This is a made-up story for the demo.";

const daysAgo = (days: number): string => new Date(Date.now() - days * DAY).toISOString();

export async function publishStories(admin: ApiClient, db?: Db): Promise<void> {
  const stories = await Promise.all(
    STORIES.map(async (story) => ({ ...story, jpeg: await illustration(story.scene) })),
  );

  const articles = stories.map(async ({ title, paragraphs, featured, views, jpeg, ...story }) => {
    const { id } = await admin(collectionRoutes.news.create, {
      body: {
        title,
        featured,
        body: [...paragraphs, FICTION].join("\n\n"),
        imageUrl: (await upload(admin, jpeg)).url,
        publishedAt: daysAgo(story.daysAgo),
      },
    });
    await db?.update(news).set({ views }).where(eq(news.id, id));
  });

  const issues = COVERS.map(async (scene, index) => {
    const number = 12 - index;
    const issueTitle = `The Example, issue ${number}`;
    const jpeg = await cover(scene, "The Example", `Sample issue ${number}`);
    const pdf = await magazinePdf(issueTitle, jpeg, [...stories.slice(index), ...stories.slice(0, index)]);
    await admin(collectionRoutes.magazines.create, {
      body: {
        issueTitle,
        coverUrl: (await upload(admin, jpeg)).url,
        pdfUrl: (await upload(admin, pdf)).url,
        publishedAt: daysAgo(6 + index * 91),
      },
    });
  });
  await Promise.all([...articles, ...issues]);
}

export async function publishEpisodes(admin: ApiClient): Promise<void> {
  for (const [index, title] of EPISODE_TITLES.entries()) {
    const { url, durationSec } = await upload(admin, surfRecording(95 + ((index * 47) % 120)));
    await admin(collectionRoutes.podcasts.create, {
      body: {
        title,
        description:
          "A sample episode. In place of a conversation you will hear generated surf and birdsong.",
        audioUrl: url,
        durationSec: durationSec ?? 0,
        publishedAt: daysAgo(2 + index * 7),
      },
    });
  }
}
