import { useEffect } from "react";
import { AccessibilityInfo, Platform } from "react-native";

/** Has VoiceOver say each new text. iOS has no live regions, which do this on Android and the web. */
export function useAnnouncement(text: string | null | undefined): void {
  useEffect(() => {
    if (text && Platform.OS === "ios")
      AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
  }, [text]);
}
