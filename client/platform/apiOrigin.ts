/** Phone builds are given the address. The web app is served by the API's own server. */
export const API_ORIGIN: string = (process.env.EXPO_PUBLIC_API_URL ?? "").replace(/\/+$/, "");
