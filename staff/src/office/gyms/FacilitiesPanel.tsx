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
import { FormButton } from "../components/FormButton";
import { changesTo } from "../components/formValues";
import { Panel } from "../components/Page";
import { Named, Table } from "../components/Table";
import { choicesOf, FACILITY_WORDS } from "../words";

const editSchema = facilitySchema.pick({
  name: true,
  bookable: true,
  slotMinutes: true,
});

const BookingInputs = () => (
  <>
    <SelectInput
      source="slotMinutes"
      label="Slot length"
      isRequired
      choices={choicesOf(SLOT_MINUTES, (minutes) => `${minutes} minutes`)}
    />
    <BooleanInput source="bookable" label="Members can book it" />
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
    label="Edit"
    title={`Edit ${facility.name}`}
    schema={editSchema}
    record={{ ...facility, version }}
    send={(values, { seen, query }) =>
      call(routes.changeFacility, {
        params: { id: seen.id },
        query,
        body: changesTo(seen, values),
      })
    }
    done="Saved"
  >
    <TextInput source="name" label="Name" />
    {facility.type !== "machines" && <BookingInputs />}
  </FormButton>
);

function bookingInWords({ type, bookable, slotMinutes }: Facility): string {
  if (type === "machines") return "No booking needed";
  return bookable ? `${slotMinutes}-minute slots` : "Not bookable";
}

export const FacilitiesPanel = ({ gym }: { gym: GymLocation }) => (
  <Panel
    title="Facilities"
    actions={
      <FormButton
        title="Add a booth"
        schema={routes.createFacility.body}
        record={{ locationId: gym.id, bookable: true, slotMinutes: 30 }}
        send={(body) => call(routes.createFacility, { body })}
        done="Booth added"
      >
        <SelectInput
          source="type"
          label="Kind"
          isRequired
          choices={choicesOf(BOOKABLE_TYPES, (type) => FACILITY_WORDS[type])}
        />
        <TextInput
          source="name"
          label="Name"
          helperText="As on its door, such as “Booth A”."
        />
        <BookingInputs />
      </FormButton>
    }
  >
    <Table
      rows={gym.facilities}
      empty="No facilities yet."
      columns={[
        { label: "Name", render: ({ name }) => <Named name={name} /> },
        { label: "Kind", render: ({ type }) => FACILITY_WORDS[type] },
        { label: "Booking", render: bookingInWords },
        {
          label: "Actions",
          align: "right",
          render: (facility) => (
            <EditButton facility={facility} version={gym.version} />
          ),
        },
      ]}
    />
  </Panel>
);
