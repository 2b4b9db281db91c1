import type {
  FileProblem,
  ImportedGym,
  ImportResult,
} from "@gym/contract/office/gymImport";
import { Alert, Box, Card, ToggleButton, Typography } from "@mui/material";
import { useMemo, useState } from "react";
import { ListContextProvider, useList } from "react-admin";
import { Refusal } from "../api/client";
import { ListBody } from "../components/ListPage";
import { Row } from "../components/Page";
import { Named, Table } from "../components/Table";
import { counted, FACILITY_WORDS, figure } from "../words";
import { weekInWords } from "./hours";

const lines = (texts: string[]) =>
  texts.map((text, index) => <div key={index}>{text}</div>);

/** "Machines, Golf ×2" */
const facilitiesInWords = (types: ImportedGym["facilities"]) =>
  [...new Set(types)]
    .map((type) => {
      const count = types.filter((other) => other === type).length;
      return FACILITY_WORDS[type] + (count > 1 ? ` ×${count}` : "");
    })
    .join(", ");

export function ImportProblems({ error }: { error: Error }) {
  const problems = ((error instanceof Refusal && error.body.problems) ||
    []) as FileProblem[];
  return (
    <>
      <Alert severity="error">{error.message}</Alert>
      {problems.length > 1 && (
        <Card>
          <Table
            rows={problems.map((problem, id) => ({ ...problem, id }))}
            empty=""
            columns={[
              { label: "Row", render: ({ row }) => row },
              { label: "Column", render: ({ column }) => column },
              { label: "Cause", render: ({ cause }) => cause },
            ]}
          />
        </Card>
      )}
    </>
  );
}

/** Each gym as the server understood it. */
export function ImportPreview({ result }: { result: ImportResult }) {
  const [onlyNoted, setOnlyNoted] = useState(false);
  const gyms = useMemo(
    () => result.rows.map((gym) => ({ ...gym, id: gym.code })),
    [result],
  );
  const noted = useMemo(
    () => gyms.filter(({ notes }) => notes.length > 0),
    [gyms],
  );
  const list = useList({
    data: onlyNoted ? noted : gyms,
    perPage: 20,
    resource: "rows",
  });
  function toggleNoted() {
    setOnlyNoted(!onlyNoted);
    list.setPage(1);
  }
  return (
    <>
      <Row sx={{ justifyContent: "space-between" }}>
        <Typography variant="h3">
          {figure(result.created)} new, {figure(result.updated)} updated
        </Typography>
        {noted.length > 0 && (
          <ToggleButton
            value="noted"
            selected={onlyNoted}
            onChange={toggleNoted}
          >
            Only those with notes
          </ToggleButton>
        )}
      </Row>
      {result.bookingsAffected > 0 && (
        <Alert severity="warning">
          This would cancel {counted(result.bookingsAffected, "booking")}.
        </Alert>
      )}
      {noted.length > 0 && (
        <Alert severity="warning">
          The hours of {counted(noted.length, "gym")} say something that a week
          cannot hold. That part is listed under Notes and will not be imported.
        </Alert>
      )}
      <Card>
        <ListContextProvider value={list}>
          <ListBody<ImportedGym & { id: string }>
            empty="The file holds no gyms."
            columns={[
              {
                label: "Gym",
                render: ({ name, code, area }) => (
                  <Named name={name} detail={`${code} · ${area}`} />
                ),
              },
              {
                label: "Place",
                render: ({ lat, lng, timeZone, capacity }) =>
                  lines([`${lat}, ${lng}`, timeZone, `Capacity ${capacity}`]),
              },
              {
                label: "Hours",
                render: ({ openHours, closedDates }) => (
                  <Box sx={{ minWidth: 170 }}>
                    {lines(weekInWords(openHours))}
                    {closedDates.length > 0 &&
                      `Closed ${closedDates.join(", ")}`}
                  </Box>
                ),
              },
              {
                label: "Facilities",
                render: ({ facilities }) => facilitiesInWords(facilities),
              },
              { label: "Notes", render: ({ notes }) => lines(notes) },
            ]}
          />
        </ListContextProvider>
      </Card>
    </>
  );
}
