import { alertRoutes as routes, type Alert } from "@gym/contract/office/alerts";
import { Box, Button } from "@mui/material";
import { BooleanInput, TextInput } from "react-admin";
import { Link } from "react-router-dom";
import { call } from "../api/client";
import { LIVE, useRoute } from "../api/queries";
import { OutOfOrderButton } from "../booking/OutOfOrderButton";
import { ActionButton } from "../components/ActionButton";
import { FormButton } from "../components/FormButton";
import { Note, Page, Panel, Row } from "../components/Page";
import { Pill } from "../components/Pill";
import { QueryView } from "../components/QueryView";
import { gymPath, memberPath, Named, Table } from "../components/Table";
import { t } from "../language/text";
import type { OfficePage } from "../layout/officePage";
import { ago } from "../time";
import { figure } from "../words";

const MOST_LISTED = 200;
const MOST_ON_OVERVIEW = 3;

const useAlerts = (limit: number) =>
  useRoute(routes.list, { query: { limit } }, LIVE);

const What = ({ kind, text, note, createdAt }: Alert) => (
  <Box sx={{ py: 0.5, overflowWrap: "anywhere" }}>
    {kind === "emergency" && (
      <Pill label={t("Emergency", "緊急")} tone="danger" />
    )}
    <Named name={text} detail={ago(createdAt)} />
    {note && <Box sx={{ whiteSpace: "pre-wrap" }}>{note}</Box>}
  </Box>
);

const Where = ({ locationId, locationName, memberId, memberName }: Alert) => (
  <>
    {locationId && locationName && (
      <Named name={locationName} to={gymPath(locationId)} />
    )}
    {memberId && memberName && (
      <Named name={memberName} to={memberPath(memberId)} />
    )}
  </>
);

const Actions = ({ id, takenBy, kind, locationId, facilityId }: Alert) => (
  <Row sx={{ justifyContent: "flex-end" }}>
    {kind === "broken" && locationId && facilityId && (
      <OutOfOrderButton locationId={locationId} facilityId={facilityId} />
    )}
    {takenBy ? (
      <Note>{t(`${takenBy} is on it`, `${takenBy}が対応中`)}</Note>
    ) : (
      <ActionButton
        variant="outlined"
        label={t("Take", "対応する")}
        send={() => call(routes.take, { params: { id } })}
        done={t("It is yours", "あなたの担当になりました")}
      />
    )}
    <ActionButton
      label={t("Close", "完了にする")}
      send={() => call(routes.close, { params: { id } })}
      done={t("Alert closed", "アラートを完了にしました")}
    />
  </Row>
);

const AlertTable = ({ alerts }: { alerts: Alert[] }) => (
  <Table
    rows={alerts}
    empty={t("Nothing needs you now.", "対応が必要なアラートはありません。")}
    columns={[
      { label: t("What", "内容"), render: (alert) => <What {...alert} /> },
      {
        label: t("Where and who", "店舗・会員"),
        render: (alert) => <Where {...alert} />,
      },
      {
        label: t("Actions", "操作"),
        align: "right",
        render: (alert) => <Actions {...alert} />,
      },
    ]}
  />
);

const openInWords = (total: number) =>
  t(`Open alerts: ${figure(total)}`, `未対応のアラート：${figure(total)}件`);

function ChannelsButton() {
  const { data } = useRoute(routes.channels);
  if (!data) return null;
  return (
    <FormButton
      variant="outlined"
      title={t("Send alerts to me", "アラートの受け取り")}
      schema={routes.setChannels.body}
      record={data}
      send={(body) => call(routes.setChannels, { body })}
      done={t("Saved", "保存しました")}
    >
      <BooleanInput
        source="byEmail"
        label={t("By e-mail", "メールで受け取る")}
        helperText={t(
          "Until someone switches alerts on, every admin gets them by e-mail.",
          "誰も設定していない間は、すべての管理者にメールで届きます。",
        )}
      />
      <TextInput
        source="phone"
        type="tel"
        parse={(phone: string) => phone}
        label={t("By text, to this number", "SMSで受け取る電話番号")}
        helperText={t(
          "Leave empty for no texts.",
          "不要な場合は空欄にします。",
        )}
      />
    </FormButton>
  );
}

const AlertList = () => (
  <Page
    overline={t("What needs a person", "対応が必要なこと")}
    title={t("Alerts", "アラート")}
    actions={<ChannelsButton />}
  >
    <QueryView query={useAlerts(MOST_LISTED)}>
      {({ items, total }) => (
        <Panel title={openInWords(total)}>
          <AlertTable alerts={items} />
        </Panel>
      )}
    </QueryView>
  </Page>
);

export function AlertsPanel() {
  const { data } = useAlerts(MOST_ON_OVERVIEW);
  if (!data?.total) return null;
  return (
    <Panel
      title={openInWords(data.total)}
      actions={
        <Button component={Link} to="/alerts">
          {t("All alerts", "すべてのアラート")}
        </Button>
      }
    >
      <AlertTable alerts={data.items} />
    </Panel>
  );
}

export const alertsPage: OfficePage = {
  name: "alerts",
  label: t("Alerts", "アラート"),
  Main: AlertList,
};
