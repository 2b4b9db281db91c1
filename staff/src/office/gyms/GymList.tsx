import { everyDay } from "@gym/contract/gyms/openHours";
import { locationAdminRoutes } from "@gym/contract/office/locations";
import type { GymLine } from "@gym/contract/office/overview";
import { useNavigate } from "react-router-dom";
import { call } from "../api/client";
import { LIVE, useConfig } from "../api/queries";
import { FormButton } from "../components/FormButton";
import { ListPage, SearchFilter, ToggleFilter } from "../components/ListPage";
import { gymPath } from "../components/Table";
import { GatesPill, GYM_COLUMNS } from "../door/Crowding";
import { ExportButton } from "./ExportButton";
import { GymInputs } from "./GymInputs";
import { HoursInput } from "./HoursInput";
import { ImportButton } from "./ImportButton";

function NewGymButton() {
  const navigate = useNavigate();
  const route = locationAdminRoutes.createLocation;
  return (
    <FormButton
      variant="contained"
      wide
      title="Open a gym"
      submitLabel="Open the gym"
      intro="Members can find it as soon as you save. It starts with its machines; add booths and a gate next."
      schema={route.body}
      record={{ timeZone: useConfig()?.timeZone, openHours: everyDay("24h") }}
      send={(body) => call(route, { body })}
      onDone={(gym) => navigate(gymPath(gym.id))}
    >
      <GymInputs codeHint="Made up if left empty." />
      <HoursInput />
    </FormButton>
  );
}

export const GymList = () => (
  <ListPage<GymLine>
    overline="Live"
    title="Gyms"
    sort={{ field: "name", order: "ASC" }}
    queryOptions={LIVE}
    actions={
      <>
        <ExportButton />
        <ImportButton />
        <NewGymButton />
      </>
    }
    filters={
      <>
        <SearchFilter label="Name, area or code" />
        <ToggleFilter name="gateTrouble" label="Gate trouble" />
      </>
    }
    empty="No gym matches. Change the search, open a gym or import a file."
    columns={[
      GYM_COLUMNS.name,
      { label: "Code", sortBy: "code", render: ({ code }) => code },
      GYM_COLUMNS.inside,
      GYM_COLUMNS.crowding,
      { label: "Gates", render: (gym) => <GatesPill gym={gym} /> },
    ]}
  />
);
