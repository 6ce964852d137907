import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { formatCount } from "@shared/numbers";
import type { Dashboard } from "@shared/schemas/dashboard";
import type { NewsItem } from "@shared/schemas/publication";
import { formatAge } from "@shared/time/format";
import { MINUTE } from "@shared/time/wallClock";
import { AppText } from "@/components/AppText";
import { IconTile } from "@/components/IconTile";
import { rowStyles } from "@/components/ListRow";
import { Picture } from "@/components/Picture";
import { QueryView } from "@/components/QueryView";
import { RowGroup } from "@/components/RowGroup";
import { StateMessage } from "@/components/StateMessage";
import { Touchable } from "@/components/Touchable";
import { useClock } from "@/hooks/useClock";
import { RADIUS, textUnits } from "@/theme";
import { useHomeNavigation, useOpenItem } from "./navigation";
import { Section } from "./Section";
import { RowsSkeleton, SectionSkeleton } from "./skeletons";

const THUMB = 60;

interface RowProps {
  article: NewsItem;
  rank: number;
  onPress(): void;
}

function PopularRow({ article, rank, onPress }: RowProps): ReactElement {
  const age = useClock(MINUTE, (now) => formatAge(Date.parse(article.publishedAt), now));
  const { fontScale } = useWindowDimensions();
  const plain = <IconTile name="newspaper-outline" size={THUMB} />;
  return (
    <Touchable onPress={onPress} style={[rowStyles.row, styles.row]}>
      <View style={[styles.words, { flexBasis: textUnits(140 * fontScale) }]}>
        <AppText variant="title" colour="goldText" centred style={styles.rank}>
          {rank}
        </AppText>
        <View style={rowStyles.text}>
          <AppText variant="strong" numberOfLines={4} style={styles.title}>
            {article.title}
          </AppText>
          <AppText variant="detail" colour="textMuted">
            {age} · {formatCount(article.views, "view")}
          </AppText>
        </View>
      </View>
      {article.imageUrl ? (
        <Picture url={article.imageUrl} size="thumb" style={styles.thumb} fallback={plain} />
      ) : (
        plain
      )}
    </Touchable>
  );
}

export function PopularUpdates({ query }: { query: UseQueryResult<Dashboard> }): ReactElement {
  const navigation = useHomeNavigation();
  const open = useOpenItem(query.dataUpdatedAt);
  if (query.isPending)
    return (
      <SectionSkeleton testID="popular-updates">
        <RowsSkeleton count={5} height={82} />
      </SectionSkeleton>
    );
  return (
    <Section
      title="Popular updates"
      testID="popular-updates"
      seeAll={{ spokenLabel: "See all news", onPress: () => navigation.navigate("News") }}
    >
      <QueryView query={query} compact>
        {({ popular }) =>
          popular.length === 0 ? (
            <StateMessage
              compact
              icon="newspaper-outline"
              message="No updates yet"
              hint="The most read news of the last 30 days will appear here."
            />
          ) : (
            <RowGroup>
              {popular.map((article, index) => (
                <PopularRow
                  key={article.id}
                  article={article}
                  rank={index + 1}
                  onPress={() => open({ kind: "news", ...article })}
                />
              ))}
            </RowGroup>
          )
        }
      </QueryView>
    </Section>
  );
}

const styles = StyleSheet.create({
  // Large text takes the whole line, and sends the picture below it.
  row: { flexWrap: "wrap", justifyContent: "flex-end" },
  words: { flexDirection: "row", alignItems: "center", flexGrow: 1, flexShrink: 1, gap: 12 },
  rank: { minWidth: textUnits(16) },
  title: { lineHeight: textUnits(21) },
  thumb: { width: THUMB, height: THUMB, borderRadius: RADIUS.tile },
});
