import type { Scene } from "./pictures";

export interface Story {
  title: string;
  scene: Scene;
  daysAgo: number;
  views: number;
  featured?: boolean;
  paragraphs: string[];
}

export const STORIES: Story[] = [
  {
    title: "Waratah Mosque opens its new youth wing",
    scene: "mosqueAtDusk",
    daysAgo: 1,
    views: 1204,
    featured: true,
    paragraphs: [
      "After two years of weekend working bees, the youth wing is open. It has a study room, a small gym, and a kitchen large enough to feed a rally.",
      "The rooms are open every evening between Maghrib and Isha. Chapters can book the hall through the general secretary.",
    ],
  },
  {
    title: "Three nights under the stars at youth camp",
    scene: "camp",
    daysAgo: 3,
    views: 986,
    featured: true,
    paragraphs: [
      "Eighty members from five states pitched their tents in the high country for three days of hiking, canoeing and talks around the fire.",
      "For many it was the first Fajr prayed in the open air. Next year's camp moves to the coast.",
    ],
  },
  {
    title: "Volunteers plant 2,000 native trees",
    scene: "planting",
    daysAgo: 5,
    views: 742,
    featured: true,
    paragraphs: [
      "Members in six cities spent a morning restoring creek banks with wattles, gums and native grasses.",
      "Each chapter will go back monthly to water and weed its patch. Gloves and tools are supplied.",
    ],
  },
  {
    title: "Lantern evening welcomes the neighbours",
    scene: "lanterns",
    daysAgo: 8,
    views: 1530,
    featured: true,
    paragraphs: [
      "Four hundred neighbours came through the doors for dinner, a tour, and a courtyard lit by lanterns that the children's group made.",
      "Any chapter that would like to hold an open evening can borrow the lanterns and the signs.",
    ],
  },
  {
    title: "Victoria takes the cricket shield in the last over",
    scene: "oval",
    daysAgo: 11,
    views: 868,
    paragraphs: [
      "Needing nine from the last six balls, Victoria got there with one to spare and ended New South Wales's three-year run.",
      "The fair play award went to the Northern Territory, who lent a fielder to every team that was short.",
    ],
  },
  {
    title: "A tonne of rubbish off our beaches",
    scene: "coast",
    daysAgo: 7,
    views: 415,
    paragraphs: [
      "This season's clean-ups filled 140 bags along eleven beaches. Bottle caps were again the commonest find.",
      "Thank you to the parents who drove, and to the chapter that brought breakfast.",
    ],
  },
  {
    title: "Weekly study circles start again",
    scene: "study",
    daysAgo: 14,
    views: 391,
    paragraphs: [
      "Circles meet for an hour each week, at a centre or online. This term's subject is the life of the Prophet, peace be upon him.",
      "There is a beginners' group for those who are still learning to read Arabic.",
    ],
  },
  {
    title: "Charity walk raises funds for remote clinics",
    scene: "outback",
    daysAgo: 18,
    views: 623,
    paragraphs: [
      "Walkers set out at first light and covered 21 km before the heat arrived.",
      "The money raised will buy equipment for three clinics. A full account is in the next magazine.",
    ],
  },
  {
    title: "Mentors wanted for first-year students",
    scene: "city",
    daysAgo: 22,
    views: 254,
    paragraphs: [
      "Moving to a new city to study is easier with someone to call. We are pairing new students with members who have done it before.",
      "If you can spare an hour a fortnight, write to the education secretary through the directory.",
    ],
  },
  {
    title: "Winners of the geometric art prize",
    scene: "tiles",
    daysAgo: 27,
    views: 337,
    paragraphs: [
      "With only a compass and a straight edge, sixty entrants drew patterns built on the eight-pointed star.",
      "The winning design will be tiled into the entrance of the new youth wing.",
    ],
  },
  {
    title: "Forty mornings of Fajr together",
    scene: "mosqueAtDawn",
    daysAgo: 41,
    views: 1810,
    paragraphs: [
      "More than two hundred members prayed Fajr in congregation for forty days running, sharing lifts and wake-up calls.",
      "Several chapters have kept their rosters going.",
    ],
  },
];
