import {
  isInTrouble,
  overviewRoutes as routes,
  type GymLine,
  type Overview,
} from "@gym/contract/office/overview";
import { Alert, Box, Button, Card, Typography } from "@mui/material";
import { lazy, Suspense, type ReactNode } from "react";
import { ListBase } from "react-admin";
import { Link } from "react-router-dom";
import { AlertsPanel } from "../alerts/AlertList";
import { LIVE, NOW_AND_THEN, useRoute } from "../api/queries";
import { OpeningPanel } from "../chain/OpeningPanel";
import { AdminOnly } from "../components/AdminOnly";
import { filteredPath, ListBody, QUIETLY } from "../components/ListPage";
import { Columns, Page, Panel } from "../components/Page";
import { StatusPill } from "../components/Pill";
import { Loading, QueryView } from "../components/QueryView";
import { gymPath, Named, Table } from "../components/Table";
import { GYM_COLUMNS } from "../door/Crowding";
import { GATE_ADVICE } from "../door/GatesPanel";
import { ago } from "../time";
import { counted, FACILITY_WORDS, figure } from "../words";
import { t } from "../language/text";

// The chart library is a download of its own, which the live figures need not wait for.
const TrendPanels = lazy(() => import("./TrendPanels"));

const TROUBLED_SHOWN = 5;

const Tile = ({
  count,
  unit,
  children,
}: {
  count: number;
  unit: string;
  children: ReactNode;
}) => (
  <Card sx={{ p: 2 }}>
    <Typography variant="h1" component="p" sx={{ mb: 1 }}>
      {figure(count)}{" "}
      <Typography
        component="span"
        color="textSecondary"
        sx={{ letterSpacing: 0 }}
      >
        {unit}
      </Typography>
    </Typography>
    {children}
  </Card>
);

const Tiles = ({ peopleInside, gyms }: Overview) => (
  <Box
    sx={{
      display: "grid",
      gap: 1.25,
      gridTemplateColumns: {
        xs: "repeat(2, 1fr)",
        sm: "repeat(3, 1fr)",
        lg: "repeat(6, 1fr)",
      },
    }}
  >
    <Tile count={peopleInside} unit="">
      <Typography variant="overline" sx={{ mt: 1.5 }}>
        {t("People inside", "在館人数")}
      </Typography>
    </Tile>
    {(["low", "medium", "high", "unavailable", "closed"] as const).map(
      (status) => (
        <Tile
          key={status}
          count={gyms[status]}
          unit={t(gyms[status] === 1 ? "gym" : "gyms", "店舗")}
        >
          <StatusPill status={status} />
        </Tile>
      ),
    )}
  </Box>
);

function GateTroublePanel() {
  const { data } = useRoute(
    routes.gyms,
    { query: { gateTrouble: true, limit: TROUBLED_SHOWN } },
    NOW_AND_THEN,
  );
  if (!data?.total) return null;
  return (
    <Panel
      title={t(
        `Gate trouble at ${counted(data.total, "gym")}`,
        `${figure(data.total)}店舗でゲート異常`,
      )}
      actions={
        <Button
          component={Link}
          to={filteredPath("gyms", { gateTrouble: true })}
        >
          {t("See all", "すべて見る")}
        </Button>
      }
    >
      <Table
        rows={data.items.flatMap((gym) =>
          gym.gates.filter(isInTrouble).map((gate) => ({ ...gate, gym })),
        )}
        empty={t("Every gate is working.", "すべてのゲートが正常です。")}
        columns={[
          {
            label: t("Gate", "ゲート"),
            render: ({ gym, name }) => (
              <Named name={gym.name} detail={name} to={gymPath(gym.id)} />
            ),
          },
          {
            label: t("State", "状態"),
            render: ({ health }) => <StatusPill status={health} />,
          },
          {
            label: t("Last sign", "最終確認"),
            render: (gate) =>
              ago(
                gate.health === "silent"
                  ? gate.lastHeardAt
                  : gate.lastCountedAt,
              ),
          },
          {
            label: t("What to do", "対応"),
            render: ({ health }) => GATE_ADVICE[health],
          },
        ]}
      />
    </Panel>
  );
}

const CrowdingPanel = () => (
  <Panel title={t("Crowding, fullest first", "混雑状況（混んでいる順）")}>
    <ListBase
      resource="gyms"
      perPage={6}
      sort={{ field: "crowding", order: "DESC" }}
      disableSyncWithLocation
      storeKey={false}
      queryOptions={{ ...QUIETLY, ...LIVE }}
    >
      <ListBody<GymLine>
        empty={t(
          "No gyms yet. Open the first one on the Gyms page.",
          "店舗はまだありません。「店舗」ページで最初の店舗を開設してください。",
        )}
        columns={Object.values(GYM_COLUMNS).map(({ label, render }) => ({
          label,
          render,
        }))}
      />
    </ListBase>
  </Panel>
);

const BookingsPanel = ({ bookingsToday }: Overview) => (
  <Panel title={t("Today's bookings", "本日の予約")}>
    <Table
      rows={bookingsToday.map((line) => ({ ...line, id: line.type }))}
      empty={t("No bookings today.", "本日の予約はありません。")}
      columns={[
        {
          label: t("Facility", "設備"),
          render: ({ type }) => <Named name={FACILITY_WORDS[type]} />,
        },
        {
          label: t("To come", "利用前"),
          align: "right",
          render: ({ booked }) => figure(booked),
        },
        {
          label: t("Came", "利用済み"),
          align: "right",
          render: ({ attended }) => figure(attended),
        },
        {
          label: t("No-show", "無断キャンセル"),
          align: "right",
          render: ({ noShows }) => figure(noShows),
        },
      ]}
    />
  </Panel>
);

const SuspectsNotice = ({ sharedCodeSuspects }: Overview) =>
  sharedCodeSuspects > 0 && (
    <Alert
      severity="warning"
      action={
        <Button
          component={Link}
          to={filteredPath("members", { flagged: true })}
        >
          {t("See who", "該当者を見る")}
        </Button>
      }
    >
      {t(
        `${counted(sharedCodeSuspects, "member")} may be sharing an entry code.`,
        `${figure(sharedCodeSuspects)}人の会員に入館コード共有の疑いがあります。`,
      )}
    </Alert>
  );

export const OverviewPage = () => (
  <Page
    overline={t("The chain, live", "全店舗の現在の状況")}
    title={t("Overview", "概要")}
  >
    <AdminOnly>
      <OpeningPanel />
    </AdminOnly>
    <QueryView query={useRoute(routes.overview, {}, NOW_AND_THEN)}>
      {(overview) => (
        <>
          <AlertsPanel />
          <Tiles {...overview} />
          <GateTroublePanel />
          <SuspectsNotice {...overview} />
          <Columns shares={[6, 5]}>
            <CrowdingPanel />
            <BookingsPanel {...overview} />
          </Columns>
          <Suspense fallback={<Loading />}>
            <TrendPanels />
          </Suspense>
        </>
      )}
    </QueryView>
  </Page>
);
