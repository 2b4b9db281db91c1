import { z } from "zod";
import { locationSchema } from "../gyms/location";
import { gymPhotoParams, MOST_GYM_PHOTOS } from "../gyms/photos";
import { LEGAL_KINDS, legalKindParams } from "../members/legal";
import { chainProfileSchema } from "../platform/chainProfile";
import { defineErrors } from "../platform/errors";
import { calendarDate, id, idParams, instant, text } from "../platform/fields";
import { pageOf } from "../platform/paging";
import { defineRoute } from "../platform/route";
import { confirmQuery, seenVersion } from "./locations";

const inBothLanguages = (most: number) =>
  z.object({ en: text(most), ja: text(most) });

export const OPENING_STEPS = [
  "company",
  "legal",
  "mail",
  "gym",
  "gate",
  "prizes",
  "backup",
] as const;
export type OpeningStep = (typeof OPENING_STEPS)[number];

export const chainAdminRoutes = {
  profile: defineRoute({
    method: "GET",
    path: "/admin/chain",
    access: "admin",
    summary: "The chain's name, contact and company details",
    response: chainProfileSchema,
  }),
  changeProfile: defineRoute({
    method: "PATCH",
    path: "/admin/chain",
    access: "admin",
    summary: "Change the chain's details",
    body: chainProfileSchema.partial(),
    response: chainProfileSchema,
  }),
  setLogo: defineRoute({
    method: "PUT",
    path: "/admin/chain/logo",
    access: "admin",
    summary: "Set the chain's logo; the body is a JPEG, PNG or WebP file",
    status: 204,
  }),
  removeLogo: defineRoute({
    method: "DELETE",
    path: "/admin/chain/logo",
    access: "admin",
    summary: "Remove the chain's logo",
    status: 204,
  }),
  opening: defineRoute({
    method: "GET",
    path: "/admin/opening",
    access: "admin",
    summary: "What is still missing before the chain can open",
    response: z.object({ missing: z.array(z.enum(OPENING_STEPS)) }),
  }),
  sendTestMail: defineRoute({
    method: "POST",
    path: "/admin/opening/test-mail",
    access: "admin",
    summary: "Send a test e-mail to your own address",
    response: z.object({ to: z.string() }),
  }),
  keepPrizes: defineRoute({
    method: "POST",
    path: "/admin/opening/prizes-reviewed",
    access: "admin",
    summary: "Confirm that the chain owns the prizes in stock",
    status: 204,
  }),
};

const legalPageSchema = z.object({
  kind: z.enum(LEGAL_KINDS),
  version: z.int(),
  text: inBothLanguages(30_000).describe(
    "Plain text. A line that starts with # is a heading",
  ),
  reviewedAt: instant.nullable().describe("Null while it is still a draft"),
});
export type LegalPage = z.infer<typeof legalPageSchema>;

export const legalAdminRoutes = {
  list: defineRoute({
    method: "GET",
    path: "/admin/legal",
    access: "admin",
    summary: "The current version of each legal page",
    response: pageOf(legalPageSchema),
  }),
  publish: defineRoute({
    method: "PUT",
    path: "/admin/legal/:kind",
    access: "admin",
    summary: "Publish a legal page; a changed text is a new version",
    params: legalKindParams,
    body: legalPageSchema.pick({ text: true }).extend(seenVersion),
    response: legalPageSchema,
  }),
};

const newAnnouncementSchema = z.object({
  locationId: id.nullish().describe("Left out for the whole chain"),
  title: inBothLanguages(80),
  body: inBothLanguages(1000),
  until: calendarDate.describe("The last day on which gyms' pages show it"),
});
export type NewAnnouncement = z.infer<typeof newAnnouncementSchema>;

const postedSchema = newAnnouncementSchema.extend({ id, createdAt: instant });
export type PostedAnnouncement = z.infer<typeof postedSchema>;

export const announcementAdminRoutes = {
  list: defineRoute({
    method: "GET",
    path: "/admin/announcements",
    access: "staff",
    summary: "The announcements now shown for the chain, or for one gym alone",
    query: z.object({ locationId: id.optional() }),
    response: pageOf(postedSchema),
  }),
  post: defineRoute({
    method: "POST",
    path: "/admin/announcements",
    access: "staff",
    summary: "Post an announcement",
    body: newAnnouncementSchema,
    response: postedSchema,
    status: 201,
  }),
  remove: defineRoute({
    method: "DELETE",
    path: "/admin/announcements/:id",
    access: "staff",
    summary: "Take an announcement down; inboxes keep their copy",
    params: idParams,
    status: 204,
  }),
};

export const gymLifeRoutes = {
  addPhoto: defineRoute({
    method: "POST",
    path: "/admin/locations/:id/photos",
    access: "staff",
    summary: "Add a photo of a gym; the body is a JPEG, PNG or WebP file",
    params: idParams,
    response: locationSchema,
    status: 201,
  }),
  removePhoto: defineRoute({
    method: "DELETE",
    path: "/admin/locations/:id/photos/:photoId",
    access: "staff",
    summary: "Remove a photo of a gym",
    params: gymPhotoParams,
    status: 204,
  }),
  retire: defineRoute({
    method: "DELETE",
    path: "/admin/locations/:id",
    access: "admin",
    summary: "Retire a gym; its history stays",
    params: idParams,
    query: confirmQuery,
    response: locationSchema,
  }),
  reopen: defineRoute({
    method: "POST",
    path: "/admin/locations/:id/reopen",
    access: "admin",
    summary: "Bring a retired gym back",
    params: idParams,
    response: locationSchema,
  }),
};

export const chainErrors = defineErrors({
  too_many_gym_photos: {
    status: 422,
    en: `A gym can have ${MOST_GYM_PHOTOS} photos. Remove one first.`,
    ja: `写真は1店舗につき${MOST_GYM_PHOTOS}枚までです。先に1枚削除してください。`,
  },
  mail_not_set_up: {
    status: 422,
    en: "No mail server is set up. Set SMTP_URL and MAIL_FROM, and restart the server.",
    ja: "メールサーバーが未設定です。SMTP_URL と MAIL_FROM を設定し、サーバーを再起動してください。",
  },
  mail_refused: {
    status: 422,
    en: "The mail server did not take the message ({reason}). Check SMTP_URL and MAIL_FROM.",
    ja: "メールサーバーが送信を受け付けませんでした（{reason}）。SMTP_URL と MAIL_FROM をご確認ください。",
  },
});
