import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { formatAge } from "@shared/time/format";
import { MINUTE } from "@shared/time/wallClock";
import { Card } from "@/components/Card";
import { IconTile } from "@/components/IconTile";
import { ListRow } from "@/components/ListRow";
import { ListScreen } from "@/components/ListScreen";
import { Picture } from "@/components/Picture";
import { useNow } from "@/hooks/useClock";
import type { ScreenProps } from "@/navigation/types";
import { rememberItem } from "@/queries/items";
import { useNews } from "@/queries/publications";
import { RADIUS } from "@/theme";

const THUMB = 68;

export function NewsScreen({ navigation }: ScreenProps<"News">): ReactElement {
  const query = useNews();
  const now = useNow(MINUTE);
  const tile = <IconTile name="newspaper-outline" size={THUMB} />;
  return (
    <ListScreen
      title="News"
      query={query}
      empty={{ icon: "newspaper-outline", message: "No news yet", hint: "New articles will appear here." }}
      renderItem={(article) => (
        <Card flush>
          <ListRow
            leading={
              article.imageUrl ? (
                <Picture url={article.imageUrl} size="thumb" style={styles.thumb} fallback={tile} />
              ) : (
                tile
              )
            }
            title={article.title}
            detail={formatAge(Date.parse(article.publishedAt), now)}
            onPress={() => {
              rememberItem("article", article, query.dataUpdatedAt);
              navigation.navigate("Article", { id: article.id });
            }}
          />
        </Card>
      )}
    />
  );
}

const styles = StyleSheet.create({ thumb: { width: THUMB, height: THUMB, borderRadius: RADIUS.tile } });
