import type { AuditEntry } from "@gym/contract/office/audit";
import { Box, Button } from "@mui/material";
import { useListContext } from "react-admin";
import { useChainZone } from "../api/queries";
import { filteredPath, ListPage } from "../components/ListPage";
import { Note } from "../components/Page";
import { gymPath, memberPath, Named } from "../components/Table";
import { timeInWords } from "../time";

const FIELDS_SHOWN = 2;

function Subject({
  action,
  recordId,
  recordName,
  locationId,
  locationName,
}: AuditEntry) {
  if (recordId && action.includes("/members/"))
    return <Named name="Member" to={memberPath(recordId)} />;
  if (locationId && locationName)
    return (
      <Named
        name={locationName}
        to={gymPath(locationId)}
        detail={recordId !== locationId && recordName}
      />
    );
  return (
    recordId && (
      <Named
        name={recordName ?? recordId.slice(0, 8)}
        to={filteredPath("audit", { recordId })}
      />
    )
  );
}

function Change({ change }: AuditEntry) {
  // The record's column already names the gym.
  const { locationId, ...fields } = change;
  const lines = Object.entries(fields).map(([field, value]) => (
    <Note key={field}>
      {field}: {typeof value === "string" ? value : JSON.stringify(value)}
    </Note>
  ));
  return (
    <Box
      sx={{
        maxWidth: 320,
        py: 0.5,
        overflowWrap: "anywhere",
        "& summary": { cursor: "pointer", py: 1 },
      }}
    >
      {lines.length <= FIELDS_SHOWN ? (
        lines
      ) : (
        <details>
          <summary>{lines.length} fields</summary>
          {lines}
        </details>
      )}
    </Box>
  );
}

function ShowAllButton() {
  const { filterValues, setFilters } = useListContext();
  if (Object.keys(filterValues as object).length === 0) return null;
  return (
    <Button variant="outlined" onClick={() => setFilters({})}>
      Show all changes
    </Button>
  );
}

export function AuditList() {
  const zone = useChainZone();
  return (
    <ListPage<AuditEntry>
      overline="Who changed what"
      title="Audit log"
      actions={<ShowAllButton />}
      empty="No changes have been made here."
      columns={[
        {
          label: "Who",
          render: ({ staffId, staffName, at }) => (
            <Named
              name={staffName}
              detail={timeInWords(at, zone)}
              to={filteredPath("audit", { staffId })}
            />
          ),
        },
        // A route's summary goes on to address programmers.
        {
          label: "What",
          render: ({ summary }) => summary.split(/[;:]|, from /)[0],
        },
        { label: "Record", render: (entry) => <Subject {...entry} /> },
        { label: "Change", render: (entry) => <Change {...entry} /> },
      ]}
    />
  );
}
