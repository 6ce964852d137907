import { registerRootComponent } from "expo";
import { App } from "./App";
import { loadCommonCodeOnDemand } from "./platform/commonCode";

registerRootComponent(App);
// Second, since it wraps a loader that Expo installs as it is first used.
loadCommonCodeOnDemand();
