import { z } from "zod";
import { says } from "./fieldMessages";
import { email, optionalText, text } from "./fields";
import { defineRoute } from "./route";

export const DEFAULT_EMERGENCY_NUMBER = "119";

/** Who runs the gyms, as members, receipts and the legal pages name them. An empty text has not been given yet. */
export const chainProfileSchema = z.object({
  name: text(60),
  helpPhone: optionalText(40),
  helpEmail: optionalText(254).refine(
    (address) => !address || email.safeParse(address).success,
    says({
      en: "Enter an e-mail address, like help@example.com.",
      ja: "メールアドレスを help@example.com の形式で入力してください。",
    }),
  ),
  emergencyNumber: text(20),
  companyName: optionalText(120),
  companyAddress: optionalText(300),
  representative: optionalText(120),
  taxRegistrationNumber: optionalText(20)
    .normalize("NFKC")
    .toUpperCase()
    .refine(
      // Other countries' numbers have other shapes.
      (number) => !/^T[\d\s-]*$/.test(number) || /^T\d{13}$/.test(number),
      says({
        en: "A Japanese registration number is T and 13 digits, with no spaces or hyphens.",
        ja: "登録番号は、Tと13桁の数字をハイフンなしで入力してください。",
      }),
    ),
});
export type ChainProfile = z.infer<typeof chainProfileSchema>;

export const identityRoutes = {
  logo: defineRoute({
    method: "GET",
    path: "/logo",
    access: "public",
    summary: "The chain's logo as a square PNG, or else the app's own icon",
    query: z.object({ v: text(40).optional() }),
  }),
  manifest: defineRoute({
    method: "GET",
    path: "/app/manifest.webmanifest",
    access: "public",
    summary: "The web app's manifest, with the chain's name and logo",
  }),
};
