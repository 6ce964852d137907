import { registerRootComponent } from "expo";
import { App } from "./App";
import { loadCommonCodeOnDemand } from "./platform/commonCode";

loadCommonCodeOnDemand();
registerRootComponent(App);
