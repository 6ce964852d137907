import { lazyRoute, type LazyRoutes } from "./lazyRoute";
import type { MemberParams, TabParams } from "./types";

/** Home is not here: it comes with the first download. */
export const tabRoutes: LazyRoutes<Omit<TabParams, "Home">> = {
  Events: lazyRoute(
    "events",
    "Events",
    async () => (await import("@/screens/events/EventsScreen")).EventsScreen,
  ),
  Prayers: lazyRoute(
    "prayers",
    "Prayers",
    async () => (await import("@/screens/prayers/PrayersScreen")).PrayersScreen,
  ),
  Centres: lazyRoute(
    "centres",
    "Centres",
    async () => (await import("@/screens/centres/CentresScreen")).CentresScreen,
  ),
  More: lazyRoute("more", "More", async () => (await import("@/screens/more/MoreScreen")).MoreScreen),
};

export const memberRoutes: LazyRoutes<MemberParams> = {
  SignIn: lazyRoute(
    "sign-in",
    "Sign in",
    async () => (await import("@/screens/account/SignInScreen")).SignInScreen,
  ),
  SignUp: lazyRoute(
    "sign-up",
    "Sign up",
    async () => (await import("@/screens/account/SignUpScreen")).SignUpScreen,
  ),
  SetUp: lazyRoute(
    "set-up",
    "Set up",
    async () => (await import("@/screens/account/SetUpScreen")).SetUpScreen,
  ),
  ResetPassword: lazyRoute(
    "reset-password",
    "Reset password",
    async () => (await import("@/screens/account/ResetPasswordScreen")).ResetPasswordScreen,
  ),
  Event: lazyRoute(
    "events/:id",
    "Event",
    async () => (await import("@/screens/events/EventScreen")).EventScreen,
  ),
  Notices: lazyRoute(
    "notices",
    "Notices",
    async () => (await import("@/screens/events/NoticesScreen")).NoticesScreen,
  ),
  Centre: lazyRoute(
    "centres/:id",
    "Centre",
    async () => (await import("@/screens/centres/CentreScreen")).CentreScreen,
  ),
  News: lazyRoute("news", "News", async () => (await import("@/screens/news/NewsScreen")).NewsScreen),
  Article: lazyRoute(
    "news/:id",
    "Article",
    async () => (await import("@/screens/news/ArticleScreen")).ArticleScreen,
  ),
  Pledges: lazyRoute(
    "pledges",
    "Pledges",
    async () => (await import("@/screens/pledges/PledgesScreen")).PledgesScreen,
  ),
  Podcasts: lazyRoute(
    "podcasts",
    "Podcasts",
    async () => (await import("@/screens/podcasts/PodcastsScreen")).PodcastsScreen,
  ),
  Episode: lazyRoute(
    "podcasts/:id",
    "Episode",
    async () => (await import("@/screens/podcasts/EpisodeScreen")).EpisodeScreen,
  ),
  Magazines: lazyRoute(
    "magazines",
    "Magazines",
    async () => (await import("@/screens/magazines/MagazinesScreen")).MagazinesScreen,
  ),
  Magazine: lazyRoute(
    "magazines/:id",
    "Magazine",
    async () => (await import("@/screens/magazines/MagazineScreen")).MagazineScreen,
  ),
  Live: lazyRoute("live", "Live TV", async () => (await import("@/screens/live/LiveScreen")).LiveScreen),
  Calculator: lazyRoute(
    "calculator",
    "Contribution calculator",
    async () => (await import("@/screens/calculator/CalculatorScreen")).CalculatorScreen,
  ),
  Directory: lazyRoute(
    "directory",
    "Leadership directory",
    async () => (await import("@/screens/directory/DirectoryScreen")).DirectoryScreen,
  ),
  Officer: lazyRoute(
    "directory/:id",
    "Office",
    async () => (await import("@/screens/directory/OfficerScreen")).OfficerScreen,
  ),
  Letters: lazyRoute(
    "letters",
    "Letters",
    async () => (await import("@/screens/letters/LettersScreen")).LettersScreen,
  ),
  Compose: lazyRoute(
    "letters/compose",
    "Compose a letter",
    async () => (await import("@/screens/letters/ComposeScreen")).ComposeScreen,
  ),
  Letter: lazyRoute(
    "letters/:id",
    "Letter",
    async () => (await import("@/screens/letters/LetterScreen")).LetterScreen,
  ),
  Profile: lazyRoute(
    "profile",
    "Profile",
    async () => (await import("@/screens/profile/ProfileScreen")).ProfileScreen,
  ),
  ChangePassword: lazyRoute(
    "profile/password",
    "Change password",
    async () => (await import("@/screens/profile/ChangePasswordScreen")).ChangePasswordScreen,
  ),
  DeleteAccount: lazyRoute(
    "profile/delete",
    "Delete account",
    async () => (await import("@/screens/profile/DeleteAccountScreen")).DeleteAccountScreen,
  ),
  About: lazyRoute("about", "About", async () => (await import("@/screens/profile/AboutScreen")).AboutScreen),
  NotFound: lazyRoute(
    "*",
    "Not found",
    async () => (await import("@/screens/more/NotFoundScreen")).NotFoundScreen,
  ),
};
