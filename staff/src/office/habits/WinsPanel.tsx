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
import { t } from "../language/text";

const HandOverButton = ({ id, name, claimCode }: Win) => (
  <ActionButton
    label={t("Hand over", "引き渡す")}
    question={{
      title: t("Mark as handed over?", "引き渡し済みにしますか？"),
      message: t(
        `“${name}”, claim code ${claimCode}. This can't be undone.`,
        `「${name}」、引換コード ${claimCode}。この操作は取り消せません。`,
      ),
      yes: t("Handed over", "引き渡し済み"),
    }}
    send={() => call(routes.handOver, { params: { id } })}
    done={t("Marked as handed over", "引き渡し済みにしました")}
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
      title={t("Won", "当選")}
      actions={
        <>
          <FilledInput
            hiddenLabel
            size="small"
            placeholder={t("Claim code", "引換コード")}
            value={typed}
            onChange={(event) => setTyped(event.target.value)}
            inputProps={{
              "aria-label": t("Claim code", "引換コード"),
              maxLength: 20,
            }}
          />
          <ToggleButton
            value="waiting"
            selected={waiting && !claimCode}
            disabled={claimCode !== ""}
            onChange={() => setWaiting(!waiting)}
          >
            {t("Still to hand over", "未引き渡しのみ")}
          </ToggleButton>
        </>
      }
    >
      <PagedTable
        name={`wins ${JSON.stringify(filter)}`}
        load={(page) => call(routes.list, { query: { ...page, ...filter } })}
        empty={
          claimCode
            ? t(
                "No win has this code. Enter the whole code from the member's app.",
                "このコードの当選はありません。会員のアプリに表示されたコードをすべて入力してください。",
              )
            : t(
                "Nothing here. Prizes appear as members win them.",
                "該当する当選はありません。会員が当選するとここに表示されます。",
              )
        }
        columns={[
          {
            label: t("Prize", "景品"),
            render: ({ name, claimCode }) => (
              <Named name={name} detail={claimCode} />
            ),
          },
          {
            label: t("Member", "会員"),
            render: ({ memberId, memberName }) => (
              <Named
                name={memberName || t("Deleted member", "削除済みの会員")}
                to={memberPath(memberId)}
              />
            ),
          },
          {
            label: t("Won", "当選"),
            render: ({ wonAt }) => dateInWords(wonAt, zone),
          },
          {
            label: t("Handed over", "引き渡し済み"),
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
