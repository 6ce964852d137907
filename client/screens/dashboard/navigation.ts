import { useNavigation } from "@react-navigation/native";
import type { FeaturedItem } from "@shared/schemas/dashboard";
import type { ScreenProps } from "@/navigation/types";
import { rememberItem } from "@/queries/items";

export type HomeNavigation = ScreenProps<"Home">["navigation"];

export function useHomeNavigation(): HomeNavigation {
  return useNavigation<HomeNavigation>();
}

/** Opens an event or article with the copy in hand, fetched at `updatedAt`, so that it shows at once. */
export function useOpenItem(updatedAt: number): (item: FeaturedItem) => void {
  const navigation = useHomeNavigation();
  return (item) => {
    if (item.kind === "event") rememberItem("event", item, updatedAt);
    else rememberItem("article", item, updatedAt);
    navigation.navigate(item.kind === "event" ? "Event" : "Article", { id: item.id });
  };
}
