import { locationFieldsSchema } from "@gym/contract/gyms/location";
import { gateAdminRoutes } from "@gym/contract/office/gates";
import { overviewRoutes, type GymFile } from "@gym/contract/office/overview";
import { Button, Stack, Typography } from "@mui/material";
import { Link, useParams } from "react-router-dom";
import { call } from "../api/client";
import { LIVE, useRoute } from "../api/queries";
import { ActionButton } from "../components/ActionButton";
import { FormButton } from "../components/FormButton";
import { filteredPath } from "../components/ListPage";
import { Columns, Note, Padded, Page, Panel, Row } from "../components/Page";
import { QueryView } from "../components/QueryView";
import { counted } from "../words";
import { changeGym } from "./changeGym";
import { CrowdBar, CrowdPill, EstimateNote } from "../door/Crowding";
import { DaySheetPanel } from "../booking/DaySheetPanel";
import { FacilitiesPanel } from "./FacilitiesPanel";
import { GatesPanel } from "../door/GatesPanel";
import { VisitorsPanel } from "../door/VisitorsPanel";
import { GymInputs } from "./GymInputs";
import { ClosedDatesPanel, HoursPanel } from "./HoursPanels";
import { OutagesPanel } from "../booking/OutagesPanel";
import { AnnouncementsPanel } from "../chain/AnnouncementsPanel";
import { PhotosPanel } from "./PhotosPanel";
import { RetireButton } from "./RetireButton";
import { t } from "../language/text";
import { AdminOnly } from "../components/AdminOnly";

const detailsSchema = locationFieldsSchema.omit({
  openHours: true,
  closedDates: true,
});

const NowPanel = ({ gym }: { gym: GymFile }) => (
  <Panel title={t("Inside now", "現在の在館人数")}>
    <Padded>
      <Row sx={{ justifyContent: "space-between" }}>
        <Typography variant="h1" component="p">
          {gym.occupancy.estimate} / {gym.capacity}
        </Typography>
        <CrowdPill gym={gym} />
      </Row>
      <CrowdBar gym={gym} />
      <EstimateNote gym={gym} />
      {!gym.occupancy.level && (
        <Note>
          {t(
            "Members see “Unavailable” until every gate in use is heard from.",
            "使用中のすべてのゲートと通信できるまで、会員には混雑状況が表示されません。",
          )}
        </Note>
      )}
      <ActionButton
        variant="outlined"
        label={t("The gym is empty", "在館人数をリセット")}
        disabled={gym.occupancy.count === 0}
        question={{
          title: t("Set the count to 0?", "在館人数を0にしますか？"),
          message: t(
            "Every open visit here is closed now. Do this only when you know that nobody is inside.",
            "在館中の全員を退館扱いにします。館内に誰もいないことを確認してから実行してください。",
          ),
          yes: t("Set to 0", "0にする"),
        }}
        send={() =>
          call(gateAdminRoutes.emptyGym, { params: { locationId: gym.id } })
        }
        done={({ closed }) =>
          t(
            `Closed ${counted(closed, "visit")}`,
            `${closed}人を退館扱いにしました`,
          )
        }
      />
    </Padded>
  </Panel>
);

export function GymPage() {
  const { id = "" } = useParams();
  const query = useRoute(overviewRoutes.gym, { params: { id } }, LIVE);

  return (
    <QueryView query={query}>
      {(gym) => (
        <Page
          key={gym.id}
          overline={[gym.area, gym.code, gym.timeZone].join(" · ")}
          title={gym.name}
          subtitle={
            gym.retired
              ? t(
                  "Retired: members no longer see this gym.",
                  "閉店済み：会員には表示されません。",
                )
              : gym.address
          }
          actions={
            <>
              <AdminOnly>
                <Button
                  component={Link}
                  to={filteredPath("audit", { locationId: gym.id })}
                >
                  {t("History", "履歴")}
                </Button>
                <RetireButton gym={gym} />{" "}
              </AdminOnly>
              <FormButton
                variant="outlined"
                title={t("Edit details", "基本情報を編集")}
                schema={detailsSchema}
                record={gym}
                send={changeGym}
                done={t("Saved", "保存しました")}
              >
                <GymInputs
                  codeHint={t(
                    "Imports find the gym by this.",
                    "インポート時はこのコードで店舗を照合します。",
                  )}
                />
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
              <AnnouncementsPanel locationId={gym.id} />
            </Stack>
            <Stack spacing={2}>
              <NowPanel gym={gym} />
              <VisitorsPanel gym={gym} />
              <HoursPanel gym={gym} />
              <ClosedDatesPanel gym={gym} />
              <PhotosPanel gym={gym} />
            </Stack>
          </Columns>
        </Page>
      )}
    </QueryView>
  );
}
