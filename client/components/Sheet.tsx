import { NavigationContext } from "@react-navigation/native";
import { type ReactElement, type ReactNode, useContext, useEffect, useState } from "react";
import { Animated, Modal, Platform, Pressable, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useReducedMotion } from "@/hooks/useReducedMotion";
import { KeyboardAvoidingView } from "@/platform/keyboard";
import { GAP, GUTTER, RADIUS, themedStyles } from "@/theme";
import { AppText } from "./AppText";
import { IconButton } from "./IconButton";

interface Props {
  title: string;
  onClose(): void;
  children: ReactNode;
}

/** Open for as long as it is rendered. */
export function Sheet({ title, onClose, children }: Props): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const reducedMotion = useReducedMotion();
  const [translateY] = useState(() => new Animated.Value(reducedMotion ? 0 : 160));
  useEffect(() => {
    const rise = Animated.timing(translateY, {
      toValue: 0,
      duration: 220,
      useNativeDriver: Platform.OS !== "web",
    });
    rise.start();
    return () => rise.stop();
  }, [translateY]);
  // A screen that is left stays mounted, and its sheet would cover the next one.
  const navigation = useContext(NavigationContext);
  useEffect(() => navigation?.addListener("blur", onClose), [navigation, onClose]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={[styles.scrim, { paddingTop: insets.top + 24 }]}>
        <Animated.View
          onAccessibilityEscape={onClose}
          style={[styles.sheet, { transform: [{ translateY }] }]}
        >
          <View style={styles.handle} />
          <View style={styles.head}>
            <AppText variant="section" heading={2} style={styles.title}>
              {title}
            </AppText>
            <IconButton icon="close" label="Close" variant="card" onPress={onClose} />
          </View>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.body, { paddingBottom: insets.bottom + GUTTER }]}
          >
            {children}
          </ScrollView>
        </Animated.View>
        {/* Last, so that a browser gives the first focus to the sheet. */}
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = themedStyles((colours) => ({
  scrim: { flex: 1, justifyContent: "flex-end", alignItems: "center", backgroundColor: colours.scrim },
  sheet: {
    zIndex: 1,
    flexShrink: 1,
    width: "100%",
    maxWidth: 560,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colours.page,
  },
  handle: {
    alignSelf: "center",
    width: 40,
    height: 4,
    marginTop: 10,
    borderRadius: 2,
    backgroundColor: colours.fieldBorder,
  },
  head: {
    flexDirection: "row",
    alignItems: "center",
    gap: GAP,
    paddingHorizontal: GUTTER,
    paddingVertical: 8,
  },
  title: { flex: 1, marginLeft: 4 },
  body: { gap: GAP, paddingHorizontal: GUTTER },
}));
