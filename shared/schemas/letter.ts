import { z } from "zod/v3";
import { LIMITS } from "../limits";
import { choice, id, optional, text, timestamp } from "./common";

export const RECIPIENT_TYPES = ["head", "office"] as const;

/** Drafts live on the device, so the server knows only these. */
export const SENT_STATUSES = ["submitted", "received", "forwarded"] as const;
export const sentStatus = choice(SENT_STATUSES);

export const LETTER_STATUS_NAMES = {
  draft: "Draft",
  submitted: "Submitted",
  received: "Received",
  forwarded: "Forwarded",
} as const;

export const HEAD_TITLE = "Worldwide head";

export const letterInput = z
  .object({
    recipientType: choice(RECIPIENT_TYPES),
    officerId: optional(id),
    subject: text(LIMITS.letterSubject),
    body: text(LIMITS.letterBody),
    contact: optional(text(LIMITS.line)),
    /** Chosen by the sender, so that a retried submit makes one letter. */
    requestId: optional(id),
  })
  .refine((input) => input.recipientType === "head" || input.officerId !== null, {
    path: ["officerId"],
    message: "Choose an office",
  });

export const letter = z.object({
  id: z.string(),
  userId: z.string(),
  recipientType: choice(RECIPIENT_TYPES),
  officerId: z.string().nullable(),
  recipientTitle: z.string(),
  subject: z.string(),
  body: z.string(),
  contact: z.string().nullable(),
  status: sentStatus,
  createdAt: timestamp,
  updatedAt: timestamp,
});
export type Letter = z.output<typeof letter>;
