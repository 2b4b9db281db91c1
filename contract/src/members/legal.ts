import { z } from "zod";
import { LANGUAGES } from "../platform/language";
import { defineRoute } from "../platform/route";

export const LEGAL_KINDS = ["terms", "privacy", "commerce", "lottery"] as const;
export type LegalKind = (typeof LEGAL_KINDS)[number];

export const LEGAL_TITLES = {
  terms: { en: "Membership terms", ja: "会員規約" },
  privacy: { en: "Privacy policy", ja: "プライバシーポリシー" },
  commerce: { en: "Seller's disclosure", ja: "特定商取引法に基づく表記" },
  lottery: { en: "Lottery rules", ja: "抽選規約" },
};

export const legalKindParams = z.object({ kind: z.enum(LEGAL_KINDS) });

export const legalRoutes = {
  page: defineRoute({
    method: "GET",
    path: "/legal/:kind",
    access: "public",
    summary: "A legal page, as HTML; the current version unless one is named",
    params: legalKindParams,
    query: z.object({
      lang: z.enum(LANGUAGES).optional(),
      version: z.coerce.number<number>().int().min(1).max(1e6).optional(),
    }),
  }),
};
