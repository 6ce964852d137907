import type { ReactElement } from "react";
import { Icon } from "./Icon";
import { RowBody, type RowContent, rowStyles } from "./ListRow";
import { Touchable } from "./Touchable";

interface Props extends RowContent {
  chosen: boolean;
  onPress(): void;
}

export function RadioRow({ chosen, onPress, ...content }: Props): ReactElement {
  return (
    <Touchable role="radio" aria-checked={chosen} onPress={onPress} style={rowStyles.row}>
      <RowBody {...content} />
      <Icon
        name={chosen ? "checkmark-circle" : "ellipse-outline"}
        size={24}
        colour={chosen ? "green" : "fieldBorder"}
      />
    </Touchable>
  );
}
