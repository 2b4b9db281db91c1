import {
  chainAdminRoutes as routes,
  type OpeningStep,
} from "@gym/contract/office/chain";
import { Button } from "@mui/material";
import type { ReactNode } from "react";
import { Link } from "react-router-dom";
import { call } from "../api/client";
import { NOW_AND_THEN, useRoute } from "../api/queries";
import { ActionButton } from "../components/ActionButton";
import { Panel } from "../components/Page";
import { Named, Table } from "../components/Table";
import { t } from "../language/text";

export const TestMailButton = () => (
  <ActionButton
    label={t("Send a test mail", "テストメールを送信")}
    send={() => call(routes.sendTestMail)}
    done={({ to }) =>
      t(
        `Sent to ${to}. Check that it arrives.`,
        `${to} に送信しました。届いたことを確認してください。`,
      )
    }
  />
);

const goTo = (path: string, label: string) => (
  <Button component={Link} to={path}>
    {label}
  </Button>
);
const TO_CHAIN = goTo("/chain", t("Go to Chain", "チェーン設定へ"));
const TO_GYMS = goTo("/gyms", t("Go to Gyms", "店舗一覧へ"));

const STEPS: Record<
  OpeningStep,
  { name: string; detail: string; action?: ReactNode }
> = {
  company: {
    name: t("Name and company details", "名称と会社情報"),
    detail: t(
      "Give your chain's own name, its contact and its company. The legal pages and receipts state them.",
      "チェーン名、問い合わせ先、会社情報を入力してください。規約類と領収書に記載されます。",
    ),
    action: TO_CHAIN,
  },
  legal: {
    name: t("Legal review", "規約類の確認"),
    detail: t(
      "Each of the four legal pages is marked as a draft until you publish it.",
      "4つのページは、確認して公開するまで草案と表示されます。",
    ),
    action: TO_CHAIN,
  },
  mail: {
    name: t("E-mail", "メール"),
    detail: t(
      "Set SMTP_URL and MAIL_FROM on the server, then send yourself a test.",
      "サーバーに SMTP_URL と MAIL_FROM を設定し、テストメールを送信してください。",
    ),
    action: <TestMailButton />,
  },
  gym: {
    name: t("A first gym", "最初の店舗"),
    detail: t(
      "Open one, or import a file of them.",
      "店舗を開設するか、ファイルをインポートしてください。",
    ),
    action: TO_GYMS,
  },
  gate: {
    name: t("A working door", "ゲートの接続"),
    detail: t(
      "Add a gate on the gym's page, and start the door with its key.",
      "店舗のページでゲートを追加し、そのキーでドアの端末を起動してください。",
    ),
    action: TO_GYMS,
  },
  prizes: {
    name: t("Prizes that nobody has reviewed", "未確認の景品"),
    detail: t(
      "Sample prizes are in the draw. Remove those that you do not own.",
      "見本の景品が抽選の対象になっています。用意していない景品は削除してください。",
    ),
    action: (
      <>
        {goTo("/prizes", t("Go to Prizes", "景品一覧へ"))}
        <ActionButton
          label={t("We own them", "確認済みにする")}
          send={() => call(routes.keepPrizes)}
          done={t("Marked as reviewed", "確認済みにしました")}
        />
      </>
    ),
  },
  backup: {
    name: t("A recent backup", "最近のバックアップ"),
    detail: t(
      "None in the last two days. Run the backup command on the server, as docs/operations.md describes.",
      "2日以内のバックアップがありません。docs/operations.md の手順で、サーバーの backup コマンドを実行してください。",
    ),
  },
};

/** Gone once nothing is missing, and back if something lapses. */
export function OpeningPanel() {
  const missing = useRoute(routes.opening, {}, NOW_AND_THEN).data?.missing;
  if (!missing?.length) return null;
  return (
    <Panel title={t("Before you open", "開業までの準備")}>
      <Table
        rows={missing.map((id) => ({ id }))}
        empty={t("Nothing is missing.", "すべて完了しています。")}
        columns={[
          {
            label: t("Still missing", "残りの項目"),
            render: ({ id }) => (
              <Named name={STEPS[id].name} detail={STEPS[id].detail} />
            ),
          },
          {
            label: t("Actions", "操作"),
            align: "right",
            render: ({ id }) => STEPS[id].action,
          },
        ]}
      />
    </Panel>
  );
}
