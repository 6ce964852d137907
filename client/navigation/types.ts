import type { NavigatorScreenParams, RouteProp } from "@react-navigation/native";
import type { NativeStackNavigationProp } from "@react-navigation/native-stack";
import type { AdminParams } from "./adminTypes";

export type TabParams = {
  Home: undefined;
  Events: undefined;
  Prayers: undefined;
  /** "nearest" opens the closest centre; "friday" shows those with a Friday prayer. */
  Centres: { show?: "nearest" | "friday" } | undefined;
  More: undefined;
};

type ById = { id: string };

export type MemberParams = {
  SignIn: undefined;
  SignUp: undefined;
  SetUp: { code?: string } | undefined;
  ResetPassword: undefined;
  Event: ById;
  Notices: undefined;
  Centre: ById;
  News: undefined;
  Article: ById;
  Pledges: undefined;
  Podcasts: undefined;
  Episode: ById;
  Magazines: undefined;
  Magazine: ById;
  Live: undefined;
  Calculator: undefined;
  Directory: undefined;
  Officer: ById;
  Letters: undefined;
  Compose: { draftId?: string; officerId?: string } | undefined;
  Letter: ById;
  Profile: undefined;
  ChangePassword: undefined;
  DeleteAccount: undefined;
  About: undefined;
  NotFound: undefined;
};

export type StackParams = { Tabs: NavigatorScreenParams<TabParams> | undefined } & MemberParams & AdminParams;

export interface ScreenProps<Name extends keyof (StackParams & TabParams)> {
  route: RouteProp<StackParams & TabParams, Name>;
  navigation: NativeStackNavigationProp<StackParams & TabParams, Name>;
}

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- how React Navigation learns the routes
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- merges with the library's declaration
    interface RootParamList extends StackParams {}
  }
}
