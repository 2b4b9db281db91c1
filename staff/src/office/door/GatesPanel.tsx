import { DIRECTIONS } from "@gym/contract/door/entry/scan";
import { gateAdminRoutes as routes } from "@gym/contract/office/gates";
import type {
  GateHealth,
  GateStatus,
  GymFile,
} from "@gym/contract/office/overview";
import { unlockRoutes } from "@gym/contract/office/unlock";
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
import { t } from "../language/text";

export const GATE_ADVICE: Partial<Record<GateHealth, string>> = {
  silent: t(
    "Check its power and network",
    "電源とネットワークを確認してください",
  ),
  not_counting: t(
    "Nobody in a busy hour: check its reader",
    "混雑する時間帯に通過がありません。リーダーを確認してください",
  ),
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
    <DialogTitle>{t("The gate's key", "ゲートのキー")}</DialogTitle>
    <DialogContent>
      <DialogContentText sx={{ mb: 2 }}>
        {t(
          "It is shown only now. Enter it on the door's device, or open one of the kiosk links there.",
          "キーが表示されるのは今回だけです。ドアの端末に入力するか、その端末で下のリンクを開いてください。",
        )}
      </DialogContentText>
      <TextField
        label={t("Key", "キー")}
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
            {direction === "in"
              ? t("Entry kiosk", "入館用の画面")
              : t("Exit kiosk", "退館用の画面")}
          </Button>
        ))}
      </Row>
    </DialogContent>
    <DialogActions>
      <Button variant="contained" onClick={onClose}>
        {t("I have the key", "キーを控えました")}
      </Button>
    </DialogActions>
  </Dialog>
);

const RevokeButton = ({ id, name }: GateStatus) => (
  <ActionButton
    label={t("Revoke", "無効にする")}
    aria-label={t(`Revoke ${name}`, `${name}を無効にする`)}
    color="error"
    question={{
      title: t(`Revoke ${name}?`, `${name}を無効にしますか？`),
      message: t(
        "Its key stops working at once and for good. That door lets nobody in until it has a new key.",
        "キーはすぐに使えなくなり、元に戻せません。新しいキーを設定するまで、このドアからは入館できません。",
      ),
      yes: t("Revoke", "無効にする"),
    }}
    send={() => call(routes.revokeGate, { params: { id } })}
    done={t("Key revoked", "キーを無効にしました")}
  />
);

const UnlockButton = ({ id, name }: GateStatus) => (
  <FormButton
    label={t("Unlock", "解錠")}
    title={t(`Unlock ${name}`, `${name}を解錠`)}
    intro={t(
      "The door opens now, for whoever is standing there, and locks again by itself. No visit is recorded.",
      "ドアの前にいる人のために今すぐ解錠し、その後は自動で施錠されます。入館の記録は残りません。",
    )}
    submitLabel={t("Unlock now", "今すぐ解錠")}
    schema={unlockRoutes.unlock.body}
    record={{}}
    send={(body) => call(unlockRoutes.unlock, { params: { id }, body })}
    done={t("The door was unlocked", "解錠しました")}
  >
    <TextInput
      source="reason"
      label={t("Reason", "理由")}
      helperText={t("Kept in the audit log.", "操作履歴に記録されます。")}
    />
  </FormButton>
);

export function GatesPanel({ gym }: { gym: GymFile }) {
  const [newKey, setNewKey] = useState<string>();
  return (
    <Panel
      title={t("Gates", "ゲート")}
      actions={
        <FormButton
          title={t("Add a gate", "ゲートを追加")}
          submitLabel={t("Make its key", "キーを発行")}
          schema={routes.createGate.body}
          record={{ locationId: gym.id }}
          send={(body) => call(routes.createGate, { body })}
          onDone={({ key }) => setNewKey(key)}
        >
          <TextInput
            source="name"
            label={t("Name", "名前")}
            helperText={t("Such as “Front door”.", "例：「正面入口」")}
          />
        </FormButton>
      }
    >
      <Table
        rows={gym.gates}
        empty={t(
          "Add a gate, so that members can get in and be counted.",
          "ゲートを追加すると、会員が入館でき、人数も数えられます。",
        )}
        columns={[
          {
            label: t("Gate", "ゲート"),
            render: ({ name, health }) => (
              <Named name={name} detail={GATE_ADVICE[health]} />
            ),
          },
          {
            label: t("State", "状態"),
            render: ({ health }) => <StatusPill status={health} />,
          },
          {
            label: t("Heard", "最終通信"),
            render: ({ lastHeardAt }) => ago(lastHeardAt),
          },
          {
            label: t("Counted", "最終通過"),
            render: ({ lastCountedAt }) => ago(lastCountedAt),
          },
          {
            label: t("Actions", "操作"),
            align: "right",
            render: (gate) => (
              <>
                <UnlockButton {...gate} />
                <RevokeButton {...gate} />
              </>
            ),
          },
        ]}
      />
      {newKey && (
        <KeyDialog gateKey={newKey} onClose={() => setNewKey(undefined)} />
      )}
    </Panel>
  );
}
