import { z } from "zod/v3";
import { LIMITS } from "../limits";
import { choice, state, text, timestamp } from "./common";

export const ROLES = ["member", "admin"] as const;
export const role = choice(ROLES);

export const email = z
  .string({ required_error: "Enter your e-mail address" })
  .trim()
  .toLowerCase()
  .max(254, "Use at most 254 characters")
  .email("Enter an e-mail address, such as name@example.com");

const password = z
  .string({ required_error: "Enter your password" })
  .min(1, "Enter your password")
  .max(LIMITS.passwordMax, `Use at most ${LIMITS.passwordMax} characters`);

export const newPassword = z
  .string({ required_error: "Choose a password" })
  .min(LIMITS.passwordMin, `Use at least ${LIMITS.passwordMin} characters`)
  .max(LIMITS.passwordMax, `Use at most ${LIMITS.passwordMax} characters`);

export const user = z.object({
  id: z.string(),
  email: z.string(),
  displayName: z.string(),
  homeState: state,
  role,
  createdAt: timestamp,
});
export type User = z.output<typeof user>;

export const session = z.object({ token: z.string(), user });
export type Session = z.output<typeof session>;

/** A device that sends its proof with a later sign-in has its tries counted apart from a stranger's. */
export const newSession = session.extend({ deviceProof: z.string() });

export const profileInput = z.object({ displayName: text(LIMITS.name), homeState: state });
export const signInInput = z.object({ email, password, deviceProof: z.string().max(LIMITS.line).optional() });
export const signUpInput = profileInput.extend({ email, password: newPassword });
export const setUpInput = signUpInput.extend({ code: text(LIMITS.line) });
export const resetInput = z.object({ email, code: text(LIMITS.line), password: newPassword });
export const passwordChangeInput = z.object({ currentPassword: password, newPassword });
export const passwordConfirmation = z.object({ password });
