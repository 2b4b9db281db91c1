import { auditRoutes, type AuditEntry } from "@gym/contract/office/audit";
import { Box, Button } from "@mui/material";
import { useListContext } from "react-admin";
import { useChainZone } from "../api/queries";
import { filteredPath, ListPage } from "../components/ListPage";
import { Note } from "../components/Page";
import { gymPath, memberPath, Named } from "../components/Table";
import { timeInWords } from "../time";
import { actionInWords } from "./auditActions";
import { fieldInWords, recordInWords, valueInWords } from "./auditWords";
import { t } from "../language/text";
import type { OfficePage } from "../layout/officePage";

const FIELDS_SHOWN = 4;

function Subject({
  action,
  recordId,
  recordName,
  memberName,
  locationId,
  locationName,
}: AuditEntry) {
  if (recordId && action.includes("/members/"))
    return (
      <Named
        name={memberName || t("Member", "会員")}
        to={memberPath(recordId)}
      />
    );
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

/** Each changed field from what to what, and then what else was sent, such as a reason or a new record's details. */
function linesOf({ change, edits, editCount }: AuditEntry, zone: string) {
  const said = (field: string, ...values: unknown[]) =>
    `${fieldInWords(field)}: ${values.map((value) => valueInWords(field, value, zone)).join(" → ")}`;
  const edited = edits.flatMap(({ fields }) =>
    fields.map(({ field }) => field),
  );
  const unlisted = editCount - edits.length;
  return [
    ...edits.flatMap((edit) =>
      edit.fields.map(
        ({ field, from, to }) =>
          `${recordInWords(edit)} · ${said(field, from, to)}`,
      ),
    ),
    ...(unlisted > 0
      ? [t(`And ${unlisted} more records`, `ほか${unlisted}件`)]
      : []),
    ...Object.entries(change)
      // The record's column already names the gym.
      .filter(([field]) => field !== "locationId" && !edited.includes(field))
      .map(([field, value]) => said(field, value)),
  ];
}

function Change(entry: AuditEntry) {
  const lines = linesOf(entry, useChainZone()).map((line, index) => (
    <Note key={index}>{line}</Note>
  ));
  return (
    <Box
      sx={{
        maxWidth: 440,
        py: 0.5,
        overflowWrap: "anywhere",
        "& summary": { cursor: "pointer", py: 1 },
      }}
    >
      {lines.length <= FIELDS_SHOWN ? (
        lines
      ) : (
        <details>
          <summary>
            {t(`${lines.length} fields`, `${lines.length}項目`)}
          </summary>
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
      {t("Show all changes", "すべての変更を表示")}
    </Button>
  );
}

function AuditList() {
  const zone = useChainZone();
  return (
    <ListPage<AuditEntry>
      overline={t("Who changed what", "誰が何を変更したか")}
      title={t("Audit log", "操作履歴")}
      actions={<ShowAllButton />}
      empty={t("No changes have been made here.", "変更の記録はありません。")}
      columns={[
        {
          label: t("Who", "担当者"),
          render: ({ staffId, staffName, at }) => (
            <Named
              name={staffName}
              detail={timeInWords(at, zone)}
              to={filteredPath("audit", { staffId })}
            />
          ),
        },
        { label: t("What", "操作"), render: actionInWords },
        {
          label: t("Record", "対象"),
          render: (entry) => <Subject {...entry} />,
        },
        {
          label: t("Change", "変更内容"),
          render: (entry) => <Change {...entry} />,
        },
      ]}
    />
  );
}

export const auditPage: OfficePage = {
  name: "audit",
  label: t("Audit log", "操作履歴"),
  Main: AuditList,
  rows: auditRoutes.list,
  adminOnly: true,
};
