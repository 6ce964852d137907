import type { z } from "zod/v3";
import type { letterInput } from "@shared/schemas/letter";

export const ORGANISATION_NAME = "Example Youth Association";

export const OFFICERS = [
  ["National president", "Yusuf Example"],
  ["Vice president", "Hamza Sample"],
  ["General secretary", "Idris Placeholder"],
  ["Finance secretary", "Bilal Example"],
  ["Education secretary", "Zakariya Sample"],
  ["Community service secretary", "Nuh Placeholder"],
  ["Sport and health secretary", "Ilyas Example"],
  ["Children's programme secretary", "Harun Sample"],
] as const;

export const MEMBER_NAMES = {
  printed: "Sami Sample",
  others: ["Adam Example", "Musa Placeholder", "Tariq Sample", "Dawud Example", "Yahya Placeholder"],
};

export const PLEDGES = {
  youth: {
    originalText: "هذا نصٌّ تجريبيٌّ لعهد الشباب.\nأَعِدُ بأن أكون صادقًا، وأن أخدم جيراني، وأن أطلب العلم.",
    englishText:
      "This is sample wording for the youth pledge.\nI promise to be truthful, to serve my neighbours, and to seek knowledge.",
  },
  children: {
    originalText: "هذا نصٌّ تجريبيٌّ لعهد الأطفال.\nأَعِدُ بأن أكون لطيفًا، وأن أساعد والديَّ.",
    englishText:
      "This is sample wording for the children's pledge.\nI promise to be kind, and to help my parents.",
  },
};

export const EPISODE_TITLES = [
  "Keeping your prayers at university",
  "What makes a good volunteer",
  "Stories from youth camp",
  "Your first job interview",
  "Getting up for Fajr",
];

export const LETTERS: z.input<typeof letterInput>[] = [
  {
    recipientType: "head",
    subject: "A request for prayers before my exams",
    body: "Assalamu alaikum.\n\nMy final exams begin next month. Please remember me in your prayers.",
  },
  {
    recipientType: "office",
    subject: "A bus to the national rally",
    body: "Assalamu alaikum.\n\nTwelve of us are coming from the coast. Could the association help with a bus?",
  },
];
