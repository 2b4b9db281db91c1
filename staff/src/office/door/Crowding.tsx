import { isInTrouble, type GymLine } from "@gym/contract/office/overview";
import { LinearProgress } from "@mui/material";
import { Note, Row } from "../components/Page";
import { Pill, StatusPill } from "../components/Pill";
import { gymPath, Named, type Column } from "../components/Table";
import { radius } from "../theme";
import { t } from "../language/text";

export const CrowdPill = ({ gym }: { gym: GymLine }) => (
  <StatusPill
    status={gym.openNow ? (gym.occupancy.level ?? "unavailable") : "closed"}
  />
);

export const CrowdBar = ({
  gym: { occupancy },
  width,
}: {
  gym: GymLine;
  width?: number;
}) => (
  <LinearProgress
    aria-hidden
    variant="determinate"
    value={Math.min(100, (100 * occupancy.estimate) / occupancy.capacity)}
    sx={{ width, height: 6, borderRadius: radius.round, bgcolor: "app.track" }}
  />
);

export function EstimateNote({ gym: { occupancy } }: { gym: GymLine }) {
  const missed = Math.round(occupancy.missedExitShare * 100);
  return (
    <Note>
      {t(
        `An estimate. Open visits: ${occupancy.count}. Exits not scanned here: ${missed}%.`,
        `推定値です。未退館の記録は${occupancy.count}件、この店舗で退館スキャンがない割合は${missed}%です。`,
      )}
    </Note>
  );
}

export function GatesPill({ gym: { gates } }: { gym: GymLine }) {
  const worst =
    gates.find(isInTrouble) ??
    gates.find(({ health }) => health === "working") ??
    gates[0];
  return worst ? (
    <StatusPill status={worst.health} />
  ) : (
    <Pill label={t("No gate", "ゲートなし")} tone="secondary" />
  );
}

export const GYM_COLUMNS = {
  name: {
    label: t("Gym", "店舗"),
    sortBy: "name",
    render: (gym) => (
      <Named
        name={
          gym.retired
            ? t(`${gym.name} (retired)`, `${gym.name}（閉店）`)
            : gym.name
        }
        detail={
          gym.simulated
            ? t(`${gym.area} · simulated`, `${gym.area} · シミュレーション`)
            : gym.area
        }
        to={gymPath(gym.id)}
      />
    ),
  },
  inside: {
    label: t("Inside", "在館"),
    sortBy: "crowding",
    render: (gym) => (
      <Row sx={{ flexWrap: "nowrap", whiteSpace: "nowrap" }}>
        <CrowdBar gym={gym} width={56} />
        <Note>
          {gym.occupancy.estimate} / {gym.capacity}
        </Note>
      </Row>
    ),
  },
  crowding: {
    label: t("Crowding", "混雑状況"),
    render: (gym) => <CrowdPill gym={gym} />,
  },
} satisfies Record<string, Column<GymLine>>;
