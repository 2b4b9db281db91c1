import { id } from "@gym/contract/platform/fields";
import type { GymLocation } from "@gym/contract/gyms/location";
import { bookingAdminRoutes as routes } from "@gym/contract/office/bookings";
import { SelectInput, TextInput } from "react-admin";
import { useWatch, type FieldValues } from "react-hook-form";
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

function MachineInput({ gym }: { gym: GymLocation }) {
  const chosen: unknown = useWatch({ name: "facilityId" });
  if (gym.facilities.find(({ id }) => id === chosen)?.type !== "machines")
    return null;
  return (
    <TextInput
      shouldUnregister
      source="label"
      label={t("Which machine", "マシン名")}
      helperText={t("Members see this.", "会員に表示されます。")}
    />
  );
}

export function OutagesPanel({ gym }: { gym: GymLocation }) {
  const outages = useRoute(
    routes.outages,
    { params: { id: gym.id } },
    NOW_AND_THEN,
  );
  const facilities = gym.facilities.map(({ id, type, name }) => ({
    id,
    name:
      type === "machines"
        ? FACILITY_WORDS[type]
        : listed([FACILITY_WORDS[type], name]),
  }));
  return (
    <Panel
      title={t("Out of order", "利用停止中の設備")}
      actions={
        <FormButton
          title={t("Take something out", "設備を利用停止にする")}
          intro={t(
            `Members see this on the gym's page. Bookings move to a free booth of the same kind where they can. Times are the gym's (${gym.timeZone}).`,
            `店舗のページで会員に表示されます。予約は、同じ種類の空いているブースがあればそちらへ移ります。時刻は店舗の現地時間（${gym.timeZone}）です。`,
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
            label={t("Facility", "設備")}
            isRequired
            choices={facilities}
            translateChoice={false}
          />
          <MachineInput gym={gym} />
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
              "Everything is in service.",
              "すべての設備が利用できます。",
            )}
            columns={[
              {
                label: t("Facility", "設備"),
                render: ({ facilityId, label, note }) => (
                  <Named
                    name={
                      label ||
                      (facilities.find(({ id }) => id === facilityId)?.name ??
                        "")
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
