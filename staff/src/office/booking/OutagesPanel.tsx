import { id } from "@gym/contract/platform/fields";
import type { GymLocation } from "@gym/contract/gyms/location";
import { bookingAdminRoutes as routes } from "@gym/contract/office/bookings";
import { SelectInput, TextInput } from "react-admin";
import type { FieldValues } from "react-hook-form";
import { z } from "zod";
import { call } from "../api/client";
import { NOW_AND_THEN, useRoute } from "../api/queries";
import { ActionButton } from "../components/ActionButton";
import { FormButton } from "../components/FormButton";
import { Fields, Panel } from "../components/Page";
import { QueryView } from "../components/QueryView";
import { Named, Table } from "../components/Table";
import { instantOf, nowIn, timeInWords, wallClockOf } from "../time";
import { FACILITY_WORDS } from "../words";

/** The times are typed as the gym's clocks show them. */
const outageSchemaIn = (zone: string) =>
  z.preprocess(
    (values: FieldValues) => ({
      ...values,
      startAt: instantOf(values.startAt, zone),
      endAt: instantOf(values.endAt, zone),
    }),
    routes.addOutage.body.safeExtend({ facilityId: id }),
  );

export function OutagesPanel({ gym }: { gym: GymLocation }) {
  const outages = useRoute(
    routes.outages,
    { params: { id: gym.id } },
    NOW_AND_THEN,
  );
  const booths = gym.facilities
    .filter(({ type }) => type !== "machines")
    .map(({ id, type, name }) => ({
      id,
      name: `${FACILITY_WORDS[type]}, ${name}`,
    }));
  if (booths.length === 0) return null;
  return (
    <Panel
      title="Out of order"
      actions={
        <FormButton
          title="Take a booth out"
          intro={`It can't be booked in this span. Times are the gym's (${gym.timeZone}).`}
          schema={outageSchemaIn(gym.timeZone)}
          record={{ startAt: wallClockOf(nowIn(gym.timeZone)) }}
          send={({ facilityId, ...body }, { query }) =>
            call(routes.addOutage, { params: { id: facilityId }, query, body })
          }
          done="Marked out of order"
        >
          <SelectInput
            source="facilityId"
            label="Booth"
            isRequired
            choices={booths}
            translateChoice={false}
          />
          <Fields least={220}>
            <TextInput source="startAt" label="From" type="datetime-local" />
            <TextInput source="endAt" label="Until" type="datetime-local" />
          </Fields>
          <TextInput
            source="note"
            label="Note"
            helperText="Only staff see this."
          />
        </FormButton>
      }
    >
      <QueryView query={outages}>
        {({ items }) => (
          <Table
            rows={items}
            empty="Every booth is in service."
            columns={[
              {
                label: "Booth",
                render: ({ facilityId, note }) => (
                  <Named
                    name={
                      booths.find(({ id }) => id === facilityId)?.name ?? ""
                    }
                    detail={note}
                  />
                ),
              },
              {
                label: "From",
                render: ({ startAt }) => timeInWords(startAt, gym.timeZone),
              },
              {
                label: "Until",
                render: ({ endAt }) => timeInWords(endAt, gym.timeZone),
              },
              {
                label: "Actions",
                align: "right",
                render: ({ id }) => (
                  <ActionButton
                    label="Put back"
                    send={() => call(routes.removeOutage, { params: { id } })}
                    done="Back in service"
                  />
                ),
              },
            ]}
          />
        )}
      </QueryView>
    </Panel>
  );
}
