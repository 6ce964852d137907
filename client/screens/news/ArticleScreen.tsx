import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { formatCount } from "@shared/numbers";
import { formatAge } from "@shared/time/format";
import { MINUTE } from "@shared/time/wallClock";
import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { Picture } from "@/components/Picture";
import { QueryView } from "@/components/QueryView";
import { Screen } from "@/components/Screen";
import { useNow } from "@/hooks/useClock";
import type { ScreenProps } from "@/navigation/types";
import { useArticle } from "@/queries/items";
import { useViewCount } from "@/queries/views";
import { GAP, GUTTER } from "@/theme";

export function ArticleScreen({ route }: ScreenProps<"Article">): ReactElement {
  const query = useArticle(route.params.id);
  const now = useNow(MINUTE);
  useViewCount("article", route.params.id);
  return (
    <Screen title="Article" updatedAt={query.dataUpdatedAt}>
      <QueryView query={query}>
        {(article) => (
          <Card flush>
            {article.imageUrl && <Picture url={article.imageUrl} size="full" style={styles.picture} />}
            <View style={styles.text}>
              <AppText variant="title" heading={2}>
                {article.title}
              </AppText>
              <AppText variant="detail" colour="textMuted">
                {formatAge(Date.parse(article.publishedAt), now)} · {formatCount(article.views, "view")}
              </AppText>
              <AppText variant="reading" selectable>
                {article.body}
              </AppText>
            </View>
          </Card>
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({ picture: { aspectRatio: 16 / 9 }, text: { padding: GUTTER, gap: GAP } });
