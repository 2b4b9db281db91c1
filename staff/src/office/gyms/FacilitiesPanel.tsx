import {
  BOOKABLE_TYPES,
  facilitySchema,
  SLOT_MINUTES,
  type Facility,
  type GymLocation,
} from "@gym/contract/gyms/location";
import { locationAdminRoutes as routes } from "@gym/contract/office/locations";
import { BooleanInput, SelectInput, TextInput } from "react-admin";
import { call } from "../api/client";
import { ActionButton } from "../components/ActionButton";
import { FormButton } from "../components/FormButton";
import { changesTo } from "../components/formValues";
import { Panel } from "../components/Page";
import { Named, Table } from "../components/Table";
import { choicesOf, FACILITY_WORDS } from "../words";
import { t } from "../language/text";

const editSchema = facilitySchema.pick({
  name: true,
  bookable: true,
  slotMinutes: true,
});

const BookingInputs = () => (
  <>
    <SelectInput
      source="slotMinutes"
      label={t("Slot length", "1枠の長さ")}
      isRequired
      choices={choicesOf(SLOT_MINUTES, (minutes) =>
        t(`${minutes} minutes`, `${minutes}分`),
      )}
    />
    <BooleanInput
      source="bookable"
      label={t("Members can book it", "会員の予約を受け付ける")}
    />
  </>
);

const EditButton = ({
  facility,
  version,
}: {
  facility: Facility;
  version: number;
}) => (
  <FormButton
    label={t("Edit", "編集")}
    title={t(`Edit ${facility.name}`, `${facility.name}を編集`)}
    schema={editSchema}
    record={{ ...facility, version }}
    send={(values, { seen, query }) =>
      call(routes.changeFacility, {
        params: { id: seen.id },
        query,
        body: changesTo(seen, values),
      })
    }
    done={t("Saved", "保存しました")}
  >
    <TextInput source="name" label={t("Name", "名前")} />
    {facility.type !== "machines" && <BookingInputs />}
  </FormButton>
);

const RetireButton = ({ facility: { id, name } }: { facility: Facility }) => (
  <ActionButton
    label={t("Retire", "廃止")}
    aria-label={t(`Retire ${name}`, `${name}を廃止`)}
    question={{
      title: t(`Retire ${name}?`, `${name}を廃止しますか？`),
      message: t(
        "It leaves the app for good, and its past bookings stay. For a repair, take it out of order instead.",
        "アプリに表示されなくなり、元に戻せません。過去の予約は残ります。修理の場合は「利用停止」を使ってください。",
      ),
      yes: t("Retire it", "廃止する"),
    }}
    send={(query) => call(routes.retireFacility, { params: { id }, query })}
    done={t(`${name} is retired`, `${name}を廃止しました`)}
  />
);

function bookingInWords({ type, bookable, slotMinutes }: Facility): string {
  if (type === "machines") return t("No booking needed", "予約不要");
  return bookable
    ? t(`${slotMinutes}-minute slots`, `1枠${slotMinutes}分`)
    : t("Not bookable", "予約不可");
}

export const FacilitiesPanel = ({ gym }: { gym: GymLocation }) => (
  <Panel
    title={t("Facilities", "設備")}
    actions={
      <FormButton
        title={t("Add a booth", "ブースを追加")}
        schema={routes.createFacility.body}
        record={{ locationId: gym.id, bookable: true, slotMinutes: 30 }}
        send={(body) => call(routes.createFacility, { body })}
        done={t("Booth added", "ブースを追加しました")}
      >
        <SelectInput
          source="type"
          label={t("Kind", "種類")}
          isRequired
          choices={choicesOf(BOOKABLE_TYPES, (type) => FACILITY_WORDS[type])}
        />
        <TextInput
          source="name"
          label={t("Name", "名前")}
          helperText={t(
            "As on its door, such as “Booth A”.",
            "ドアの表示と同じ名前にします。例：「ブースA」",
          )}
        />
        <BookingInputs />
      </FormButton>
    }
  >
    <Table
      rows={gym.facilities}
      empty={t("No facilities yet.", "設備はまだありません。")}
      columns={[
        {
          label: t("Name", "名前"),
          render: ({ name }) => <Named name={name} />,
        },
        {
          label: t("Kind", "種類"),
          render: ({ type }) => FACILITY_WORDS[type],
        },
        { label: t("Booking", "予約"), render: bookingInWords },
        {
          label: t("Actions", "操作"),
          align: "right",
          render: (facility) => (
            <>
              {facility.type !== "machines" && (
                <RetireButton facility={facility} />
              )}
              <EditButton facility={facility} version={gym.version} />
            </>
          ),
        },
      ]}
    />
  </Panel>
);
