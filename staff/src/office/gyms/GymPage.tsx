import { locationFieldsSchema } from "@gym/contract/gyms/location";
import { gateAdminRoutes } from "@gym/contract/office/gates";
import { overviewRoutes, type GymFile } from "@gym/contract/office/overview";
import { Button, Stack, Typography } from "@mui/material";
import { Link, useParams } from "react-router-dom";
import { call } from "../api/client";
import { LIVE, useIsAdmin, useRoute } from "../api/queries";
import { ActionButton } from "../components/ActionButton";
import { FormButton } from "../components/FormButton";
import { filteredPath } from "../components/ListPage";
import { Columns, Note, Padded, Page, Panel, Row } from "../components/Page";
import { QueryView } from "../components/QueryView";
import { counted } from "../words";
import { changeGym } from "./changeGym";
import { CrowdBar, CrowdPill } from "../door/Crowding";
import { DaySheetPanel } from "../booking/DaySheetPanel";
import { FacilitiesPanel } from "./FacilitiesPanel";
import { GatesPanel } from "../door/GatesPanel";
import { GymInputs } from "./GymInputs";
import { ClosedDatesPanel, HoursPanel } from "./HoursPanels";
import { OutagesPanel } from "../booking/OutagesPanel";

const detailsSchema = locationFieldsSchema.omit({
  openHours: true,
  closedDates: true,
});

const NowPanel = ({ gym }: { gym: GymFile }) => (
  <Panel title="Inside now">
    <Padded>
      <Row sx={{ justifyContent: "space-between" }}>
        <Typography variant="h1" component="p">
          {gym.occupancy.count} / {gym.capacity}
        </Typography>
        <CrowdPill gym={gym} />
      </Row>
      <CrowdBar gym={gym} />
      {!gym.occupancy.level && (
        <Note>
          Members see “Unavailable” until every gate in use is heard from.
        </Note>
      )}
      <ActionButton
        variant="outlined"
        label="The gym is empty"
        disabled={gym.occupancy.count === 0}
        question={{
          title: "Set the count to 0?",
          message:
            "Every open visit here is closed now. Do this only when you know that nobody is inside.",
          yes: "Set to 0",
        }}
        send={() =>
          call(gateAdminRoutes.emptyGym, { params: { locationId: gym.id } })
        }
        done={({ closed }) => `Closed ${counted(closed, "visit")}`}
      />
    </Padded>
  </Panel>
);

export function GymPage() {
  const { id = "" } = useParams();
  const query = useRoute(overviewRoutes.gym, { params: { id } }, LIVE);
  const isAdmin = useIsAdmin();
  return (
    <QueryView query={query}>
      {(gym) => (
        <Page
          key={gym.id}
          overline={[gym.area, gym.code, gym.timeZone].join(" · ")}
          title={gym.name}
          actions={
            <>
              {isAdmin && (
                <Button
                  component={Link}
                  to={filteredPath("audit", { locationId: gym.id })}
                >
                  History
                </Button>
              )}
              <FormButton
                variant="outlined"
                title="Edit details"
                schema={detailsSchema}
                record={gym}
                send={changeGym}
                done="Saved"
              >
                <GymInputs codeHint="Imports find the gym by this." />
              </FormButton>
            </>
          }
        >
          <Columns shares={[7, 3]}>
            <Stack spacing={2}>
              <DaySheetPanel gym={gym} />
              <FacilitiesPanel gym={gym} />
              <OutagesPanel gym={gym} />
              <GatesPanel gym={gym} />
            </Stack>
            <Stack spacing={2}>
              <NowPanel gym={gym} />
              <HoursPanel gym={gym} />
              <ClosedDatesPanel gym={gym} />
            </Stack>
          </Columns>
        </Page>
      )}
    </QueryView>
  );
}
