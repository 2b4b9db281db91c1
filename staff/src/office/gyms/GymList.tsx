import { everyDay } from "@gym/contract/gyms/openHours";
import { locationAdminRoutes } from "@gym/contract/office/locations";
import { overviewRoutes, type GymLine } from "@gym/contract/office/overview";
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
import { GymPage } from "./GymPage";
import { t } from "../language/text";
import type { OfficePage } from "../layout/officePage";

function NewGymButton() {
  const navigate = useNavigate();
  const route = locationAdminRoutes.createLocation;
  return (
    <FormButton
      variant="contained"
      wide
      title={t("Open a gym", "店舗を開設")}
      submitLabel={t("Open the gym", "開設する")}
      intro={t(
        "Members can find it as soon as you save. It starts with its machines; add booths and a gate next.",
        "保存するとすぐに会員の検索に表示されます。最初の設備はマシンのみです。続けてブースとゲートを追加してください。",
      )}
      schema={route.body}
      record={{ timeZone: useConfig()?.timeZone, openHours: everyDay("24h") }}
      send={(body) => call(route, { body })}
      onDone={(gym) => navigate(gymPath(gym.id))}
    >
      <GymInputs
        codeHint={t("Made up if left empty.", "空欄の場合は自動で付けます。")}
      />
      <HoursInput />
    </FormButton>
  );
}

const GymList = () => (
  <ListPage<GymLine>
    overline={t("Live", "リアルタイム")}
    title={t("Gyms", "店舗")}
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
        <SearchFilter
          label={t("Name, area or code", "店舗名、エリア、店舗コード")}
        />
        <ToggleFilter
          name="gateTrouble"
          label={t("Gate trouble", "ゲート異常")}
        />
      </>
    }
    empty={t(
      "No gym matches. Change the search, open a gym or import a file.",
      "該当する店舗はありません。検索条件を変えるか、店舗の開設やファイルのインポートを行ってください。",
    )}
    columns={[
      GYM_COLUMNS.name,
      {
        label: t("Code", "店舗コード"),
        sortBy: "code",
        render: ({ code }) => code,
      },
      GYM_COLUMNS.inside,
      GYM_COLUMNS.crowding,
      { label: t("Gates", "ゲート"), render: (gym) => <GatesPill gym={gym} /> },
    ]}
  />
);

export const gymsPage: OfficePage = {
  name: "gyms",
  label: t("Gyms", "店舗"),
  Main: GymList,
  Detail: GymPage,
  rows: overviewRoutes.gyms,
};
