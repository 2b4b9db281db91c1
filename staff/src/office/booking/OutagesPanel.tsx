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
import { FACILITY_WORDS, listed } from "../words";
import { t } from "../language/text";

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
      name: listed([FACILITY_WORDS[type], name]),
    }));
  if (booths.length === 0) return null;
  return (
    <Panel
      title={t("Out of order", "利用停止中のブース")}
      actions={
        <FormButton
          title={t("Take a booth out", "ブースを利用停止にする")}
          intro={t(
            `It can't be booked in this span. Times are the gym's (${gym.timeZone}).`,
            `この期間は予約できなくなります。時刻は店舗の現地時間（${gym.timeZone}）です。`,
          )}
          schema={outageSchemaIn(gym.timeZone)}
          record={{ startAt: wallClockOf(nowIn(gym.timeZone)) }}
          send={({ facilityId, ...body }, { query }) =>
            call(routes.addOutage, { params: { id: facilityId }, query, body })
          }
          done={t("Marked out of order", "利用停止にしました")}
        >
          <SelectInput
            source="facilityId"
            label={t("Booth", "ブース")}
            isRequired
            choices={booths}
            translateChoice={false}
          />
          <Fields least={220}>
            <TextInput
              source="startAt"
              label={t("From", "開始")}
              type="datetime-local"
            />
            <TextInput
              source="endAt"
              label={t("Until", "終了")}
              type="datetime-local"
            />
          </Fields>
          <TextInput
            source="note"
            label={t("Note", "メモ")}
            helperText={t(
              "Only staff see this.",
              "スタッフにのみ表示されます。",
            )}
          />
        </FormButton>
      }
    >
      <QueryView query={outages}>
        {({ items }) => (
          <Table
            rows={items}
            empty={t(
              "Every booth is in service.",
              "すべてのブースが利用できます。",
            )}
            columns={[
              {
                label: t("Booth", "ブース"),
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
                label: t("From", "開始"),
                render: ({ startAt }) => timeInWords(startAt, gym.timeZone),
              },
              {
                label: t("Until", "終了"),
                render: ({ endAt }) => timeInWords(endAt, gym.timeZone),
              },
              {
                label: t("Actions", "操作"),
                align: "right",
                render: ({ id }) => (
                  <ActionButton
                    label={t("Put back", "再開する")}
                    send={() => call(routes.removeOutage, { params: { id } })}
                    done={t("Back in service", "利用を再開しました")}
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
