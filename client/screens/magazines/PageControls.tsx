import type { ReactElement } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { AppText } from "@/components/AppText";
import { IconButton } from "@/components/IconButton";
import { Slider } from "@/components/Slider";
import { GUTTER, themedStyles, WIDTHS } from "@/theme";

interface Props {
  page: number;
  pageCount: number;
  onTurn(page: number): void;
}

export function PageControls({ page, pageCount, onTurn }: Props): ReactElement {
  const styles = useStyles();
  const place = `Page ${page} of ${pageCount}`;
  return (
    <View style={[styles.bar, { paddingBottom: useSafeAreaInsets().bottom }]}>
      <View style={styles.row}>
        <IconButton
          icon="chevron-back"
          label="Previous page"
          disabled={page <= 1}
          onPress={() => onTurn(page - 1)}
        />
        <View style={styles.middle}>
          <AppText variant="label" centred aria-live="polite">
            {place}
          </AppText>
          <Slider
            label="Go to page"
            valueText={place}
            value={page}
            min={1}
            max={pageCount}
            onChange={onTurn}
          />
        </View>
        <IconButton
          icon="chevron-forward"
          label="Next page"
          disabled={page >= pageCount}
          onPress={() => onTurn(page + 1)}
        />
      </View>
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  bar: {
    alignItems: "center",
    backgroundColor: colours.card,
    borderTopWidth: 1,
    borderTopColor: colours.divider,
  },
  row: {
    width: "100%",
    maxWidth: WIDTHS.column,
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    paddingHorizontal: GUTTER,
  },
  middle: { flex: 1, paddingTop: 8 },
}));
