import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";
import { themedStyles } from "@/theme";
import { AppText } from "./AppText";
import { Card } from "./Card";

interface Props {
  label?: string;
  /** Names the group when its rows are radios. */
  radioLabel?: string;
  children: ReactNode;
}

/** A green label over one card of rows, with hairlines between them. */
export function RowGroup({ label, radioLabel, children }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.group}>
      {label ? (
        <AppText variant="label" colour="greenText" heading={2} style={styles.label}>
          {label}
        </AppText>
      ) : null}
      <Card flush role={radioLabel ? "radiogroup" : undefined} aria-label={radioLabel}>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={isValidElement(row) ? row.key : index}>
            {index > 0 && <View style={styles.hairline} />}
            {row}
          </Fragment>
        ))}
      </Card>
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  group: { gap: 6 },
  label: { marginTop: 6, marginHorizontal: 4 },
  hairline: { height: 1, marginHorizontal: 14, backgroundColor: colours.divider },
}));
