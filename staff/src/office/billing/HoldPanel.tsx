import {
  bookRoutes as routes,
  type HeldCharge,
} from "@gym/contract/office/billing";
import { ToggleButton } from "@mui/material";
import { useState } from "react";
import { call } from "../api/client";
import { NOW_AND_THEN, useChainZone, useRoute } from "../api/queries";
import { ActionButton } from "../components/ActionButton";
import { Note, Padded, Panel, Row } from "../components/Page";
import { memberPath, Named, PagedTable } from "../components/Table";
import { t } from "../language/text";
import { timeInWords } from "../time";
import { counted, figure, money } from "../words";

const MONTH_OF_DAYS = 31;

/** Shown only while a restore holds billing. */
export function HoldPanel() {
  const zone = useChainZone();
  const hold = useRoute(routes.hold, {}, NOW_AND_THEN).data;
  const [days, setDays] = useState(0);
  if (!hold?.heldSince) return null;
  const { dueCount } = hold;
  return (
    <Panel
      title={t("Billing is on hold", "請求を保留しています")}
      actions={
        <ActionButton
          variant="contained"
          label={t("Lift the hold", "保留を解除")}
          question={{
            title: t("Lift the hold?", "保留を解除しますか？"),
            message: t(
              `${counted(dueCount, "member")} will be charged at once, and the rest as they fall due.`,
              `${figure(dueCount)}人にただちに請求し、ほかの会員には各更新日に請求します。`,
            ),
            yes: t("Lift the hold", "解除する"),
          }}
          send={() => call(routes.liftHold)}
          done={t("Billing has resumed", "請求を再開しました")}
        />
      }
    >
      <Padded>
        <Note>
          {t(
            "The backup does not know who has cancelled or paused since it was made. Cancel for them on their pages first. Until the hold is lifted nobody is charged automatically, and members keep their access. These would be charged now.",
            "バックアップには、作成後の退会や休会が含まれていません。先に各会員のページで退会手続きをしてください。解除するまで自動請求は行われず、会員は引き続き利用できます。解除すると、次の会員に請求されます。",
          )}
        </Note>
        <Row>
          <ToggleButton
            value="ahead"
            selected={days > 0}
            onChange={() => setDays(days ? 0 : MONTH_OF_DAYS)}
          >
            {t("Include the coming month", "今後1か月分も表示")}
          </ToggleButton>
        </Row>
      </Padded>
      <PagedTable<HeldCharge>
        name={`held charges for ${days} days`}
        load={(query) =>
          call(routes.heldCharges, { query: { ...query, days } })
        }
        empty={t("Nobody is due.", "請求対象の会員はいません。")}
        columns={[
          {
            label: t("Member", "会員"),
            render: ({ id, name }) => <Named name={name} to={memberPath(id)} />,
          },
          {
            label: t("Due", "請求日"),
            render: ({ dueAt }) => timeInWords(dueAt, zone),
          },
          {
            label: t("Amount", "金額"),
            render: ({ amount, currency }) => money(amount, currency),
          },
        ]}
      />
    </Panel>
  );
}
