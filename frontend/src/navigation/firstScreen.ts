/** The screen at the bottom of the stack, for each stage of membership. */
export const FIRST_SCREEN = {
  guest: "Welcome",
  joining: "SignUp",
  member: "Tabs",
} as const;
