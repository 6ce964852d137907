export function firebaseFiles(): { android: string; ios: string } | null;
