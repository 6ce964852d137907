import { useFocusEffect, useNavigation } from "@react-navigation/native";
import { useCallback } from "react";
import { useUser } from "@/stores/session";

/** Returns to the screen that asked for a sign-in. */
export function useLeaveOnceSignedIn(): void {
  const navigation = useNavigation();
  const signedIn = useUser() !== null;
  useFocusEffect(
    useCallback(() => {
      if (signedIn) navigation.goBack();
    }, [navigation, signedIn]),
  );
}
