import { setStringAsync } from "expo-clipboard";
import { Share } from "react-native";
import { API_ORIGIN } from "./apiOrigin";

export async function copyText(text: string): Promise<void> {
  await setStringAsync(text);
}

/** Offers some words and a link to a page of the app. Resolves to how it was passed on. */
export async function sharePage(words: string, path: string): Promise<"shared" | "copied"> {
  await Share.share({ message: `${words}\n${API_ORIGIN}${path}` });
  return "shared";
}
