import { z } from "zod";
import { defineErrors } from "../platform/errors";
import { idParams, queryFlag } from "../platform/fields";
import { defineRoute } from "../platform/route";
import {
  facilitySchema,
  locationFieldsSchema,
  locationSchema,
} from "../gyms/location";

/** Without `confirm`, a change that would cancel bookings gets 409 `bookings_affected` with their `count`, the `bookings` and `seen`. */
export const confirmQuery = z.object({
  confirm: queryFlag.optional(),
  seen: z
    .string()
    .regex(/^[\w.-]*$/)
    .max(12_000)
    .optional()
    .describe(
      "From the 409. With it, `confirm` covers only the bookings that were listed",
    ),
});

/** The version that the editor last saw. When given, a change made meanwhile gets 409 `edit_conflict`. */
export const seenVersion = { version: z.int32().optional() };

const newLocationSchema = locationFieldsSchema.extend({
  code: locationFieldsSchema.shape.code.optional(),
  address: locationFieldsSchema.shape.address.optional(),
  doorNote: locationFieldsSchema.shape.doorNote.optional(),
  closedDates: locationFieldsSchema.shape.closedDates.default([]),
});
export type NewLocation = z.infer<typeof newLocationSchema>;

const newFacilitySchema = facilitySchema
  .pick({ locationId: true, type: true, name: true })
  .extend({
    bookable: z.boolean().optional(),
    slotMinutes: facilitySchema.shape.slotMinutes.default(30),
  });
export type NewFacility = z.infer<typeof newFacilitySchema>;

const facilityChangesSchema = facilitySchema
  .pick({ name: true, bookable: true, slotMinutes: true })
  .partial();
export type FacilityChanges = z.infer<typeof facilityChangesSchema>;

export const locationAdminRoutes = {
  createLocation: defineRoute({
    method: "POST",
    path: "/admin/locations",
    access: "staff",
    summary: "Open a gym, with its machines",
    body: newLocationSchema,
    response: locationSchema,
    status: 201,
  }),
  changeLocation: defineRoute({
    method: "PATCH",
    path: "/admin/locations/:id",
    access: "staff",
    summary: "Change a gym's details, hours or closed dates",
    params: idParams,
    query: confirmQuery,
    body: locationFieldsSchema.partial().extend(seenVersion),
    response: locationSchema,
  }),
  createFacility: defineRoute({
    method: "POST",
    path: "/admin/facilities",
    access: "staff",
    summary: "Add a facility to a gym",
    body: newFacilitySchema,
    response: facilitySchema,
    status: 201,
  }),
  changeFacility: defineRoute({
    method: "PATCH",
    path: "/admin/facilities/:id",
    access: "staff",
    summary: "Change a facility; the version is its gym's",
    params: idParams,
    query: confirmQuery,
    body: facilityChangesSchema.extend(seenVersion),
    response: facilitySchema,
  }),
  retireFacility: defineRoute({
    method: "DELETE",
    path: "/admin/facilities/:id",
    access: "staff",
    summary: "Retire a booth; its past bookings stay",
    params: idParams,
    query: confirmQuery,
    status: 204,
  }),
};

export const locationAdminErrors = defineErrors({
  code_taken: {
    status: 409,
    en: "Another gym already has this code.",
    ja: "このコードは他の店舗で使われています。",
  },
  bookings_affected: {
    status: 409,
    en: "Bookings that this change would cancel or retime: {count}.",
    ja: "この変更により予約が{count}件キャンセルまたは変更されます。",
  },
});
