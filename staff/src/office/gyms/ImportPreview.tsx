import type {
  FileProblem,
  ImportedGym,
  ImportResult,
} from "@gym/contract/office/gymImport";
import { Alert, Box, Card, Typography } from "@mui/material";
import { useMemo } from "react";
import { ListContextProvider, useList } from "react-admin";
import { Refusal } from "../api/client";
import { ListBody, ToggleFilter } from "../components/ListPage";
import { Row } from "../components/Page";
import { Named, Table } from "../components/Table";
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

export function ImportProblems({ error }: { error: Error }) {
  const problems = ((error instanceof Refusal && error.body.problems) ||
    []) as FileProblem[];
  return (
    <>
      <Alert severity="error">
        {problems.length > 1
          ? t(
              "Nothing was imported. Correct these rows and choose the file again.",
              "インポートできませんでした。次の行を修正して、もう一度ファイルを選択してください。",
            )
          : error.message}
      </Alert>
      {problems.length > 1 && (
        <Card>
          <Table
            rows={problems.map((problem, id) => ({ ...problem, id }))}
            empty=""
            columns={[
              { label: t("Row", "行"), render: ({ row }) => row },
              { label: t("Column", "列"), render: ({ column }) => column },
              { label: t("Cause", "原因"), render: ({ cause }) => cause },
            ]}
          />
        </Card>
      )}
    </>
  );
}

/** Each gym as the server understood it. */
export function ImportPreview({ result }: { result: ImportResult }) {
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
            `${figure(result.created)} new, ${figure(result.updated)} updated`,
            `新規${figure(result.created)}件、更新${figure(result.updated)}件`,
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
        <Alert severity="warning">
          {t(
            `This would cancel ${counted(result.bookingsAffected, "booking")}.`,
            `予約${figure(result.bookingsAffected)}件がキャンセルされます。`,
          )}
        </Alert>
      )}
      {noted.length > 0 && (
        <Alert severity="warning">
          {t(
            `The hours of ${counted(noted.length, "gym")} say something that a week cannot hold. That part is listed under Notes and will not be imported.`,
            `${figure(noted.length)}店舗の営業時間に、曜日ごとの設定では表せない内容があります。該当する部分は「注意事項」に表示され、インポートされません。`,
          )}
        </Alert>
      )}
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
              render: ({ lat, lng, timeZone, capacity }) =>
                lines([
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
