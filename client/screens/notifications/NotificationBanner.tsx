import type { ReactElement } from "react";
import { View } from "react-native";
import type { Message } from "@/platform/notifierTypes";
import { themedStyles, WIDTHS } from "@/theme";
import { IconButton } from "@/components/IconButton";
import { ListRow } from "@/components/ListRow";

interface Props {
  message: Message;
  onOpen(): void;
  onDismiss(): void;
}

/** Takes its own room under the app, so that it covers no control while it waits to be seen. */
export function NotificationBanner({ message, onOpen, onDismiss }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View role="alert" style={styles.banner}>
      <View style={styles.column}>
        <ListRow
          icon="notifications-outline"
          tone="gold"
          title={message.title}
          detail={message.body}
          onPress={onOpen}
          action={<IconButton icon="close" label="Dismiss" onPress={onDismiss} />}
        />
      </View>
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  banner: {
    alignItems: "center",
    backgroundColor: colours.card,
    borderTopWidth: 4,
    borderColor: colours.gold,
  },
  column: { width: "100%", maxWidth: WIDTHS.column },
}));
