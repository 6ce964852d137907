import type { ComponentProps, ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Badge } from "@/components/Badge";
import { Card } from "@/components/Card";
import { ListRow } from "@/components/ListRow";
import { useIsWide } from "@/hooks/useIsWide";
import type { Tag } from "../resources/resource";

interface Props extends Omit<ComponentProps<typeof ListRow>, "children"> {
  tags?: (Tag | false)[];
}

/** A row of any of the console's lists. */
export function ItemCard({ tags = [], ...row }: Props): ReactElement {
  const shown = tags.filter((tag) => tag !== false);
  const wide = useIsWide();
  const badges =
    shown.length > 0 ? (
      <View style={[styles.tags, !wide && styles.below]}>
        {shown.map((tag) => (
          <Badge key={tag.label} {...tag} />
        ))}
      </View>
    ) : undefined;
  return (
    <Card flush>
      <ListRow testID="admin-row" {...row} {...(wide ? { trailing: badges } : { children: badges })} />
    </Card>
  );
}

const styles = StyleSheet.create({
  tags: { flexDirection: "row", flexWrap: "wrap", gap: 6, maxWidth: 400 },
  below: { marginTop: 4, maxWidth: "100%" },
});
