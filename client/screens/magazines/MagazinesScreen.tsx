import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import type { Magazine } from "@shared/schemas/publication";
import { AppText } from "@/components/AppText";
import { Badge } from "@/components/Badge";
import { Card } from "@/components/Card";
import { IconTile } from "@/components/IconTile";
import { ListScreen } from "@/components/ListScreen";
import { Picture } from "@/components/Picture";
import { RemoveDownload } from "@/components/RemoveDownload";
import { Touchable } from "@/components/Touchable";
import { useCopy, useWithCopies } from "@/hooks/useShelf";
import type { ScreenProps } from "@/navigation/types";
import { useMagazines } from "@/queries/publications";
import { WIDTHS } from "@/theme";
import { magazineShelf, useLastPages } from "./downloads";

function Issue({ magazine, onPress }: { magazine: Magazine; onPress(): void }): ReactElement {
  const { id, issueTitle, coverUrl } = magazine;
  const copy = useCopy(magazineShelf, id);
  const lastPage = useLastPages((pages) => pages[id]);
  return (
    <Card flush style={styles.card}>
      <Touchable onPress={onPress} style={styles.card}>
        <Picture
          url={coverUrl}
          size="card"
          style={styles.cover}
          fallback={<IconTile name="book-outline" size={80} />}
        />
        <View style={styles.text}>
          <AppText variant="strong">{issueTitle}</AppText>
          {lastPage !== undefined && (
            <AppText variant="detail" colour="textMuted">
              Up to page {lastPage}
            </AppText>
          )}
        </View>
      </Touchable>
      {copy && (
        <View style={styles.download}>
          <View style={styles.badge}>
            <Badge label="Downloaded" />
          </View>
          <RemoveDownload title={issueTitle} onRemove={() => void magazineShelf.remove(id)} />
        </View>
      )}
    </Card>
  );
}

export function MagazinesScreen({ navigation }: ScreenProps<"Magazines">): ReactElement {
  const query = useMagazines();
  const data = useWithCopies(magazineShelf, query.data);
  return (
    <ListScreen
      title="Magazines"
      query={{ ...query, data }}
      columns={useWindowDimensions().width < WIDTHS.column ? 2 : 3}
      empty={{ icon: "book-outline", message: "No magazines yet", hint: "New issues will appear here." }}
      renderItem={(magazine) => (
        <Issue magazine={magazine} onPress={() => navigation.navigate("Magazine", { id: magazine.id })} />
      )}
    />
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  // The shape of an A4 page.
  cover: { aspectRatio: Math.SQRT1_2 },
  text: { padding: 12, gap: 2 },
  download: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    paddingHorizontal: 10,
    paddingBottom: 10,
  },
  badge: { maxWidth: "100%" },
});
