import type { z } from "zod/v3";
import { formatDollars } from "@shared/numbers";
import { collectionRoutes } from "@shared/routes/collections";
import { type AgeGroup, rateInput } from "@shared/schemas/contribution";
import {
  type Officer,
  officerInput,
  type Organisation,
  organisationInput,
  type Pledge,
  pledgeInput,
} from "@shared/schemas/organisation";
import {
  collectionStore,
  isPublished,
  organisationStore,
  pledgeStore,
  rateStore,
  type Slot,
  type Stored,
} from "@/queries/adminContent";
import { MoveButtons } from "../components/RowButtons";
import { amount, percentage } from "../editor/notations";
import { NOBODY_NOTIFIED, type Resource, type Tag } from "./resource";

type PledgeBody = z.output<typeof pledgeInput>;
type RateBody = z.output<typeof rateInput>;

const publishedTag = (item: Stored): Tag[] => [
  isPublished(item) ? { label: "Published" } : { label: "Not published", tone: "gold" },
];

export const officers: Resource<Officer, z.output<typeof officerInput>> = {
  title: "Directory",
  summary: "Offices, their holders and their order",
  icon: "people-outline",
  noun: "entry",
  store: collectionStore(collectionRoutes.officers),
  listing: "searched",
  name: (officer) => officer.officeTitle,
  detail: (officer) => officer.holderName,
  // Among search results, an entry's neighbours are not the ones that it would pass.
  actions: (officer, place) => !place.searching && <MoveButtons officer={officer} {...place} />,
  sections: [
    {
      title: "Entry",
      fields: [
        { kind: "text", name: "officeTitle", label: "Office title" },
        { kind: "text", name: "holderName", label: "Holder's name" },
      ],
    },
  ],
  schema: officerInput,
  deletion: () => `Letters already sent to this office stay in the inbox. ${NOBODY_NOTIFIED}`,
};

export const pledges: Resource<Slot<Pledge["id"], PledgeBody>, PledgeBody> = {
  title: "Pledges",
  summary: "The youth and children's pledges",
  icon: "ribbon-outline",
  noun: "pledge",
  store: pledgeStore,
  listing: "fixed",
  name: ({ id }) => (id === "youth" ? "Youth pledge" : "Children's pledge"),
  detail: () => "",
  tags: publishedTag,
  sections: [
    {
      title: "Original",
      fields: [{ kind: "text", name: "originalText", label: "Original text", style: "arabic" }],
    },
    {
      title: "Translation",
      fields: [{ kind: "text", name: "englishText", label: "English text", style: "long" }],
    },
  ],
  schema: pledgeInput,
  deletion: () => `Members cannot read it until it is published again. ${NOBODY_NOTIFIED}`,
};

export const rates: Resource<Slot<AgeGroup, RateBody>, RateBody> = {
  title: "Contribution rates",
  summary: "What the calculator uses",
  icon: "calculator-outline",
  noun: "rate",
  store: rateStore,
  listing: "fixed",
  name: ({ id }) => (id === "youth" ? "Youth rate" : "Child rate"),
  detail({ percent, fixedAnnual }) {
    if (typeof percent === "number") return `${percent}% of income`;
    return typeof fixedAnnual === "number" ? `${formatDollars(fixedAnnual)} a year` : "";
  },
  tags: publishedTag,
  sections: [
    {
      title: "Give one of the two",
      fields: [
        {
          kind: "typed",
          name: "percent",
          label: "Percentage of income",
          notation: percentage,
          optional: true,
        },
        {
          kind: "typed",
          name: "fixedAnnual",
          label: "Fixed annual amount",
          notation: amount(2),
          optional: true,
          hint: "In dollars. Used only while the percentage is blank.",
        },
      ],
    },
  ],
  schema: rateInput,
  deletion: () => `The calculator will be disabled for this age group. ${NOBODY_NOTIFIED}`,
};

export const organisation: Resource<Organisation & Stored, z.output<typeof organisationInput>> = {
  title: "Organisation",
  summary: "Name, live stream and Hijri shift",
  icon: "business-outline",
  noun: "organisation",
  store: organisationStore,
  listing: "fixed",
  name: () => "Organisation",
  detail: ({ name }) => name ?? "",
  sections: [
    {
      title: "Details",
      fields: [
        { kind: "text", name: "name", label: "Name", optional: true },
        {
          kind: "text",
          name: "streamUrl",
          label: "Stream address",
          style: "address",
          optional: true,
          hint: "What Live TV plays: the https address of an HLS stream (.m3u8) or an MP4",
        },
        {
          kind: "choice",
          name: "hijriOffsetDays",
          label: "Hijri shift",
          options: ["−2 days", "−1 day", "None", "+1 day", "+2 days"].map((label, index) => ({
            value: index - 2,
            label,
          })),
          hint: "Added to the calculated Hijri date, to follow the sighting of the moon",
        },
      ],
    },
  ],
  schema: organisationInput,
};
