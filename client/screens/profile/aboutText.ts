export interface Passage {
  title: string;
  text: string;
}

/** Each sentence describes what the code does. Change it with the code. */
export const PRIVACY: Passage[] = [
  {
    title: "As a guest",
    text: "You need no account to read, listen or watch. Those requests carry no name or account, even when you are signed in. The organisation’s server sees your internet address, and remembers it in scrambled form to count a view once a day. After a wrong password, it keeps both that and the e-mail address, scrambled, for a short while to limit guessing.",
  },
  {
    title: "Your account",
    text: "The organisation’s server keeps your e-mail address, name, home state and a scrambled form of your password, with your registrations, notices, submitted letters and saved estimates.",
  },
  {
    title: "What admins see",
    text: "Admins see your name, e-mail address and home state, your registrations and your submitted letters. They can export an event’s registrations, and issue a code that resets your password. The admin console does not show saved estimates. Other members see nothing of you.",
  },
  {
    title: "Contact details",
    text: "Details that you add to a letter or a registration are kept with it alone, and never added to your profile. Cancelling a registration erases them.",
  },
  {
    title: "On your device",
    text: "Your location is used on the device to work out distances, and the app sends it to nobody. Drafts, reminders, saved centres and downloads stay on the device too, and drafts remain after you sign out. Your income is sent only if you tap “Save estimate”.",
  },
  {
    title: "Other services",
    text: "On a phone, the map comes from Apple or Google, who can tell which area it shows. Directions passes the destination to your maps app. If the organisation has set it up, the phone app sends crash reports to Google’s Firebase Crashlytics, with the device’s model and an installation number but no name or account. A stream or file hosted elsewhere is fetched from that host. There is no advertising.",
  },
  {
    title: "Deleting your account",
    text: "You can do this from Profile. It erases your account, letters, estimates and notices, and leaves your registrations cancelled and nameless. The server’s daily backups hold them for about a week more, and any other backup or export until the organisation deletes it.",
  },
];

export const CREDITS: Passage[] = [
  { title: "Prayer times and centres", text: "Published by the organisation’s admins." },
  {
    title: "Hijri dates",
    text: "The Umm al-Qura calendar, moved by a day or two if the organisation chooses.",
  },
  {
    title: "Map",
    text: "Coastline, borders, lakes and rivers from Natural Earth (public domain). Towns from GeoNames, geonames.org (CC BY 4.0, creativecommons.org/licenses/by/4.0), cut down to Australia and merged with suburbs from Matthew Proctor’s Australian Postcodes, matthewproctor.com/australian_postcodes. Drawn with Leaflet (BSD 2-Clause Licence) and Supercluster (ISC Licence).",
  },
  { title: "Type and icons", text: "Cairo and Amiri (SIL Open Font Licence). Ionicons (MIT Licence)." },
];
