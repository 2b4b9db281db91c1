import type {
  GymChange,
  GymColumn,
  ImportedGym,
  ImportResult,
} from "@gym/contract/office/gymImport";
import { Alert, Box, Card, Typography } from "@mui/material";
import { useMemo } from "react";
import { ListContextProvider, useList } from "react-admin";
import { AffectedBookings } from "../booking/AffectedBookings";
import { ListBody, ToggleFilter } from "../components/ListPage";
import { Panel, Row } from "../components/Page";
import { Named } from "../components/Table";
import { counted, FACILITY_WORDS, figure, listed } from "../words";
import { weekInWords } from "./hours";
import { t } from "../language/text";

const lines = (texts: string[]) =>
  texts.map((text, index) => <div key={index}>{text}</div>);

/** "Machines, Golf ×2" */
const facilitiesInWords = (types: ImportedGym["facilities"]) =>
  listed(
    [...new Set(types)].map((type) => {
      const count = types.filter((other) => other === type).length;
      return FACILITY_WORDS[type] + (count > 1 ? ` ×${count}` : "");
    }),
  );

const COLUMN_WORDS: Record<GymColumn, string> = {
  code: t("Code", "店舗コード"),
  name: t("Name", "店舗名"),
  area: t("Area", "エリア"),
  address: t("Address", "住所"),
  door_note: t("Finding the door", "入口の案内"),
  lat: t("Latitude", "緯度"),
  lng: t("Longitude", "経度"),
  time_zone: t("Time zone", "タイムゾーン"),
  capacity: t("Capacity", "定員"),
  hours: t("Hours", "営業時間"),
  closed_dates: t("Closed dates", "休業日"),
  facilities: t("Facilities", "設備"),
};

type Difference = GymChange["fields"][number];

function valueInWords(column: GymColumn, cell: string): string {
  if (!cell) return t("(none)", "（なし）");
  return column === "facilities"
    ? facilitiesInWords(cell.split(" ") as ImportedGym["facilities"])
    : cell;
}

/** Each field of an existing gym that would change. */
function Changes({ result }: { result: ImportResult }) {
  const data = useMemo(() => {
    const names = new Map(result.rows.map(({ code, name }) => [code, name]));
    return result.changes.flatMap(({ code, fields }) =>
      fields.map((field) => ({
        ...field,
        id: `${code} ${field.column}`,
        code,
        name: names.get(code) ?? code,
      })),
    );
  }, [result]);
  const list = useList({ data, perPage: 20, resource: "changes" });
  return (
    <ListContextProvider value={list}>
      <Panel title={t("What would change", "変更される内容")}>
        <ListBody<Difference & { id: string; code: string; name: string }>
          empty=""
          columns={[
            {
              label: t("Gym", "店舗"),
              render: ({ name, code }) => <Named name={name} detail={code} />,
            },
            {
              label: t("Field", "項目"),
              render: ({ column }) => COLUMN_WORDS[column],
            },
            {
              label: t("Now", "現在"),
              render: ({ column, from }) => valueInWords(column, from),
            },
            {
              label: t("After the import", "インポート後"),
              render: ({ column, to }) => valueInWords(column, to),
            },
          ]}
        />
      </Panel>
    </ListContextProvider>
  );
}

/** What would change, and then each gym as the server understood it. */
export function ImportPreview({ result }: { result: ImportResult }) {
  const unchanged = result.rows.length - result.created - result.updated;
  const gyms = useMemo(
    () =>
      result.rows.map((gym) => ({
        ...gym,
        id: gym.code,
        noted: gym.notes.length > 0,
      })),
    [result],
  );
  const noted = gyms.filter((gym) => gym.noted);
  const list = useList({ data: gyms, perPage: 20, resource: "rows" });
  return (
    <ListContextProvider value={list}>
      <Row sx={{ justifyContent: "space-between" }}>
        <Typography variant="h3">
          {t(
            `${figure(result.created)} new, ${figure(result.updated)} updated, ${figure(unchanged)} unchanged`,
            `新規${figure(result.created)}件、更新${figure(result.updated)}件、変更なし${figure(unchanged)}件`,
          )}
        </Typography>
        {noted.length > 0 && (
          <ToggleFilter
            name="noted"
            label={t("Only those with notes", "注意事項のある店舗のみ")}
          />
        )}
      </Row>
      {result.bookingsAffected > 0 && (
        <>
          <Alert severity="warning">
            {t(
              `This would cancel or move ${counted(result.bookingsAffected, "booking")}.`,
              `予約${figure(result.bookingsAffected)}件がキャンセルまたは変更されます。`,
            )}
          </Alert>
          <Card sx={{ maxHeight: 320, overflowY: "auto" }}>
            <AffectedBookings bookings={result.bookings} />
          </Card>
        </>
      )}
      {noted.length > 0 && (
        <Alert severity="warning">
          {t(
            `Something was left out or assumed for ${counted(noted.length, "gym")}. Read the Notes column before you import.`,
            `${figure(noted.length)}店舗で、取り込まれない内容や読み替えがあります。インポートの前に「注意事項」をご確認ください。`,
          )}
        </Alert>
      )}
      {result.updated > 0 && <Changes result={result} />}
      <Card>
        <ListBody<ImportedGym & { id: string }>
          empty={t("The file holds no gyms.", "ファイルに店舗がありません。")}
          columns={[
            {
              label: t("Gym", "店舗"),
              render: ({ name, code, area }) => (
                <Named name={name} detail={`${code} · ${area}`} />
              ),
            },
            {
              label: t("Place", "場所"),
              render: ({ address, doorNote, lat, lng, timeZone, capacity }) =>
                lines([
                  address,
                  doorNote,
                  `${lat}, ${lng}`,
                  timeZone,
                  t(`Capacity ${capacity}`, `定員${capacity}人`),
                ]),
            },
            {
              label: t("Hours", "営業時間"),
              render: ({ openHours, closedDates }) => (
                <Box sx={{ minWidth: 170 }}>
                  {lines(weekInWords(openHours))}
                  {closedDates.length > 0 &&
                    t(
                      `Closed ${closedDates.join(", ")}`,
                      `休業日 ${closedDates.join(", ")}`,
                    )}
                </Box>
              ),
            },
            {
              label: t("Facilities", "設備"),
              render: ({ facilities }) => facilitiesInWords(facilities),
            },
            {
              label: t("Notes", "注意事項"),
              render: ({ notes }) => lines(notes),
            },
          ]}
        />
      </Card>
    </ListContextProvider>
  );
}
