import { type KeyboardEvent, type ReactElement, useEffect } from "react";
import { type NativeSyntheticEvent, Platform, StyleSheet } from "react-native";
import { Gesture, GestureDetector, GestureHandlerRootView } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { CarouselFrame, ROW } from "./CarouselFrame";
import { FeaturedCard } from "./FeaturedCard";
import { type CarouselProps, restingStop, useTrack } from "./track";

// Reanimated skips the spring by itself when the device asks for reduced motion.
const SPRING = { duration: 350, dampingRatio: 1 };
const SLOP = 8;
/** Past either end, the row follows the finger by this share. */
const GIVE = 0.3;
const IS_WEB = Platform.OS === "web";

/** In a browser, the arrow keys pass the focus along the row. */
function passFocus(event: KeyboardEvent): void {
  const { nextElementSibling, previousElementSibling } = event.target as Element;
  const card = { ArrowRight: nextElementSibling, ArrowLeft: previousElementSibling }[event.key];
  (card as HTMLElement | null | undefined)?.focus();
}

function isKeyboardFocus({ target }: NativeSyntheticEvent<unknown>): boolean {
  return IS_WEB && (target as unknown as Element).matches(":focus-visible");
}

export function Carousel({ items, chosen, choose, onOpen }: CarouselProps): ReactElement {
  const { cardWidth, length, abreast, stops } = useTrack(items.length);
  const at = Math.min(chosen, stops.length - 1);
  const rest = stops[at] ?? 0;
  const end = stops[stops.length - 1] ?? 0;
  const slid = useSharedValue(rest);
  const grabbedAt = useSharedValue(0);
  const dragged = useSharedValue(false);
  useEffect(() => slid.set(withSpring(rest, SPRING)), [slid, rest]);

  const pan = Gesture.Pan()
    .withTestId("featured-pan")
    .activeOffsetX([-SLOP, SLOP])
    .failOffsetY([-2 * SLOP, 2 * SLOP])
    .enableTrackpadTwoFingerGesture(true)
    .onStart(() => {
      "worklet";
      dragged.set(true);
      grabbedAt.set(slid.get());
    })
    .onUpdate(({ translationX }) => {
      "worklet";
      const pulled = grabbedAt.get() - translationX;
      const within = Math.max(0, Math.min(end, pulled));
      slid.set(within + (pulled - within) * GIVE);
    })
    .onEnd(({ velocityX }) => {
      "worklet";
      const stop = restingStop(stops, slid.get(), -velocityX);
      slid.set(withSpring(stops[stop] ?? 0, SPRING));
      scheduleOnRN(choose, stop);
    });
  const sliding = useAnimatedStyle(() => ({ transform: [{ translateX: -slid.get() }] }));

  // A browser ends a mouse drag with a click on the card that was held.
  const browserEvents = IS_WEB && {
    onPointerDown: () => dragged.set(false),
    onKeyDownCapture: (event: KeyboardEvent) => {
      dragged.set(false);
      passFocus(event);
    },
  };
  return (
    <CarouselFrame at={at} stops={stops.length} onMove={choose}>
      <GestureHandlerRootView style={styles.root}>
        <GestureDetector gesture={pan} touchAction="pan-y">
          <Animated.View testID="featured-track" {...browserEvents} style={[ROW, { width: length }, sliding]}>
            {items.map((item, index) => {
              const inView = index >= at && index < at + abreast;
              return (
                <FeaturedCard
                  key={item.id}
                  item={item}
                  index={index}
                  width={cardWidth}
                  // A phone's screen reader cannot press what is off the screen; it turns the row by the arrows.
                  aria-hidden={!IS_WEB && !inView}
                  onFocus={(event) =>
                    !inView && isKeyboardFocus(event) && choose(index < at ? index : index - abreast + 1)
                  }
                  onPress={() => (IS_WEB && dragged.get()) || onOpen(item)}
                />
              );
            })}
          </Animated.View>
        </GestureDetector>
      </GestureHandlerRootView>
    </CarouselFrame>
  );
}

// In place of the library's `flex: 1`, which has no height here.
const styles = StyleSheet.create({ root: { flexGrow: 1 } });
