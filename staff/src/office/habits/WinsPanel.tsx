import {
  winAdminRoutes as routes,
  type Win,
} from "@gym/contract/office/rewards";
import { FilledInput, ToggleButton } from "@mui/material";
import { useState } from "react";
import { call } from "../api/client";
import { useChainZone } from "../api/queries";
import { ActionButton } from "../components/ActionButton";
import { Panel } from "../components/Page";
import { memberPath, Named, PagedTable } from "../components/Table";
import { dateInWords } from "../time";

const HandOverButton = ({ id, name, claimCode }: Win) => (
  <ActionButton
    label="Hand over"
    question={{
      title: "Mark as handed over?",
      message: `“${name}”, claim code ${claimCode}. This can't be undone.`,
      yes: "Handed over",
    }}
    send={() => call(routes.handOver, { params: { id } })}
    done="Marked as handed over"
  />
);

export function WinsPanel() {
  const zone = useChainZone();
  const [typed, setTyped] = useState("");
  const [waiting, setWaiting] = useState(true);
  const claimCode = typed.normalize("NFKC").replace(/[\s-]/g, "");
  // A code is looked up whatever its state, so that staff see when it has been used.
  const filter = claimCode ? { claimCode } : { waiting: waiting || undefined };
  return (
    <Panel
      title="Won"
      actions={
        <>
          <FilledInput
            hiddenLabel
            size="small"
            placeholder="Claim code"
            value={typed}
            onChange={(event) => setTyped(event.target.value)}
            inputProps={{ "aria-label": "Claim code", maxLength: 20 }}
          />
          <ToggleButton
            value="waiting"
            selected={waiting && !claimCode}
            disabled={claimCode !== ""}
            onChange={() => setWaiting(!waiting)}
          >
            Still to hand over
          </ToggleButton>
        </>
      }
    >
      <PagedTable
        name={`wins ${JSON.stringify(filter)}`}
        load={(page) => call(routes.list, { query: { ...page, ...filter } })}
        empty={
          claimCode
            ? "No win has this code. Enter the whole code from the member's app."
            : "Nothing here. Prizes appear as members win them."
        }
        columns={[
          {
            label: "Prize",
            render: ({ name, claimCode }) => (
              <Named name={name} detail={claimCode} />
            ),
          },
          {
            label: "Member",
            render: ({ memberId, memberName }) => (
              <Named
                name={memberName || "Deleted member"}
                to={memberPath(memberId)}
              />
            ),
          },
          { label: "Won", render: ({ wonAt }) => dateInWords(wonAt, zone) },
          {
            label: "Handed over",
            align: "right",
            render: (win) =>
              win.handedOverAt ? (
                dateInWords(win.handedOverAt, zone)
              ) : (
                <HandOverButton {...win} />
              ),
          },
        ]}
      />
    </Panel>
  );
}
