import type { MemberLine } from "@gym/contract/office/members";

export const contactOf = ({ email, phone }: MemberLine) =>
  [email, phone].filter(Boolean).join(" · ");
