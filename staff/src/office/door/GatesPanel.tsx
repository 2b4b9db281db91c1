import { DIRECTIONS } from "@gym/contract/door/entry/scan";
import { gateAdminRoutes as routes } from "@gym/contract/office/gates";
import type {
  GateHealth,
  GateStatus,
  GymFile,
} from "@gym/contract/office/overview";
import {
  Button,
  Dialog,
  DialogActions,
  DialogContent,
  DialogContentText,
  DialogTitle,
  TextField,
} from "@mui/material";
import { useState } from "react";
import { TextInput } from "react-admin";
import { call } from "../api/client";
import { ActionButton } from "../components/ActionButton";
import { FormButton } from "../components/FormButton";
import { Panel, Row } from "../components/Page";
import { StatusPill } from "../components/Pill";
import { Named, Table } from "../components/Table";
import { ago } from "../time";

export const GATE_ADVICE: Partial<Record<GateHealth, string>> = {
  silent: "Check its power and network",
  not_counting: "Nobody in a busy hour: check its reader",
};

// Only its button closes this, since a stray click would lose the key.
const KeyDialog = ({
  gateKey,
  onClose,
}: {
  gateKey: string;
  onClose(): void;
}) => (
  <Dialog open>
    <DialogTitle>The gate&apos;s key</DialogTitle>
    <DialogContent>
      <DialogContentText sx={{ mb: 2 }}>
        It is shown only now. Enter it on the door&apos;s device, or open one of
        the kiosk links there.
      </DialogContentText>
      <TextField
        label="Key"
        value={gateKey}
        sx={{ "& input": { fontFamily: "monospace" } }}
        onFocus={(event) => event.target.select()}
        slotProps={{ htmlInput: { readOnly: true } }}
      />
      <Row sx={{ mt: 1 }}>
        {DIRECTIONS.map((direction) => (
          <Button
            key={direction}
            variant="outlined"
            href={`/gate/#key=${gateKey}&direction=${direction}`}
            target="_blank"
          >
            {direction === "in" ? "Entry kiosk" : "Exit kiosk"}
          </Button>
        ))}
      </Row>
    </DialogContent>
    <DialogActions>
      <Button variant="contained" onClick={onClose}>
        I have the key
      </Button>
    </DialogActions>
  </Dialog>
);

const RevokeButton = ({ id, name }: GateStatus) => (
  <ActionButton
    label="Revoke"
    aria-label={`Revoke ${name}`}
    color="error"
    question={{
      title: `Revoke ${name}?`,
      message:
        "Its key stops working at once and for good. That door lets nobody in until it has a new key.",
      yes: "Revoke",
    }}
    send={() => call(routes.revokeGate, { params: { id } })}
    done="Key revoked"
  />
);

export function GatesPanel({ gym }: { gym: GymFile }) {
  const [newKey, setNewKey] = useState<string>();
  return (
    <Panel
      title="Gates"
      actions={
        <FormButton
          title="Add a gate"
          submitLabel="Make its key"
          schema={routes.createGate.body}
          record={{ locationId: gym.id }}
          send={(body) => call(routes.createGate, { body })}
          onDone={({ key }) => setNewKey(key)}
        >
          <TextInput
            source="name"
            label="Name"
            helperText="Such as “Front door”."
          />
        </FormButton>
      }
    >
      <Table
        rows={gym.gates}
        empty="Add a gate, so that members can get in and be counted."
        columns={[
          {
            label: "Gate",
            render: ({ name, health }) => (
              <Named name={name} detail={GATE_ADVICE[health]} />
            ),
          },
          {
            label: "State",
            render: ({ health }) => <StatusPill status={health} />,
          },
          { label: "Heard", render: ({ lastHeardAt }) => ago(lastHeardAt) },
          {
            label: "Counted",
            render: ({ lastCountedAt }) => ago(lastCountedAt),
          },
          {
            label: "Actions",
            align: "right",
            render: (gate) => <RevokeButton {...gate} />,
          },
        ]}
      />
      {newKey && (
        <KeyDialog gateKey={newKey} onClose={() => setNewKey(undefined)} />
      )}
    </Panel>
  );
}
