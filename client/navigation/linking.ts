import type { LinkingOptions } from "@react-navigation/native";
import { LINK_PREFIXES, launchLink } from "@/platform/deepLinks";
import { adminRoutes } from "./adminRoutes";
import { memberRoutes, tabRoutes } from "./memberRoutes";
import type { StackParams } from "./types";

function paths(routes: Record<string, { path: string }>): Record<string, string> {
  return Object.fromEntries(Object.entries(routes).map(([name, { path }]) => [name, path]));
}

export const linking: LinkingOptions<StackParams> = {
  prefixes: LINK_PREFIXES,
  getInitialURL: launchLink,
  config: {
    // Puts the tabs beneath a linked screen, so that Back has somewhere to go.
    initialRouteName: "Tabs",
    screens: {
      Tabs: { screens: { Home: "", ...paths(tabRoutes) } },
      ...paths(memberRoutes),
      ...paths(adminRoutes),
    },
  },
};
