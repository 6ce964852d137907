import {
  newSession,
  passwordChangeInput,
  passwordConfirmation,
  profileInput,
  resetInput,
  setUpInput,
  signInInput,
  signUpInput,
  user,
} from "../schemas/account";
import { route } from "./route";

const enter = { method: "POST", access: "anyone", output: newSession } as const;

export const accountRoutes = {
  signUp: route({
    ...enter,
    path: "/auth/sign-up",
    summary: "Create a member's account",
    body: signUpInput,
    status: 201,
  }),
  signIn: route({ ...enter, path: "/auth/sign-in", summary: "Sign in", body: signInInput }),
  setUp: route({
    ...enter,
    path: "/auth/set-up",
    summary: "Create the first admin with the set-up link's code",
    body: setUpInput,
    status: 201,
  }),
  reset: route({
    ...enter,
    path: "/auth/reset",
    summary: "Set a new password with a one-time code",
    body: resetInput,
  }),
  signOut: route({ method: "POST", access: "member", path: "/auth/sign-out", summary: "End this session" }),
  me: route({ method: "GET", access: "member", path: "/me", summary: "My account", output: user }),
  updateMe: route({
    method: "PATCH",
    access: "member",
    path: "/me",
    summary: "Change my name or home state",
    body: profileInput.partial(),
    output: user,
  }),
  changePassword: route({
    method: "PUT",
    access: "member",
    path: "/me/password",
    summary: "Change my password and end my other sessions",
    body: passwordChangeInput,
  }),
  deleteMe: route({
    method: "DELETE",
    access: "member",
    path: "/me",
    summary: "Delete my account",
    body: passwordConfirmation,
  }),
};
