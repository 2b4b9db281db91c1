import { CANCEL_REASONS } from "@gym/contract/members/membership/membership";
import {
  memberAdminRoutes as routes,
  SHARED_CODE,
  type MemberFile,
} from "@gym/contract/office/members";
import { STATE_RULES } from "@gym/contract/members/membership/state";
import { Alert, Stack } from "@mui/material";
import { SelectInput, TextInput } from "react-admin";
import { useParams } from "react-router-dom";
import { call } from "../api/client";
import { useChainZone, useRoute } from "../api/queries";
import { MemberBookingsPanel } from "../booking/MemberBookingsPanel";
import { FormButton } from "../components/FormButton";
import { Columns, Page } from "../components/Page";
import { QueryView } from "../components/QueryView";
import { timeInWords } from "../time";
import { choicesOf, REASON_WORDS } from "../words";
import { AccountPanel } from "./AccountPanel";
import { contactOf } from "./contactOf";
import { MembershipActions } from "./MembershipActions";
import { PaymentsPanel, VisitsPanel } from "./RecordPanels";
import { DetailsPanel, HistoryPanel, MembershipPanel } from "./SidePanels";
import { t } from "../language/text";

function CancelButton({
  member: { id, name, membership },
}: {
  member: MemberFile;
}) {
  const zone = useChainZone();
  const { state, currentPeriodEnd } = membership;
  const { cancels } = STATE_RULES[state];
  if (!cancels) return null;
  const effect =
    cancels === "atPeriodEnd" && currentPeriodEnd
      ? t(
          `${name} keeps access until ${timeInWords(currentPeriodEnd, zone)} and is not charged again. Bookings after that are released.`,
          `${name}さんは${timeInWords(currentPeriodEnd, zone)}まで利用でき、以降の請求はありません。それより後の予約は取り消されます。`,
        )
      : t(
          `${name}'s membership ends at once, and nothing is owed.`,
          `${name}さんはすぐに退会となり、未払い分の請求はありません。`,
        );
  return (
    <FormButton
      variant="outlined"
      color="error"
      title={t("Cancel membership", "退会手続き")}
      submitLabel={t("Cancel the membership", "退会を確定する")}
      intro={t(
        `${effect} They will be told.`,
        `${effect}会員には通知が届きます。`,
      )}
      schema={routes.cancel.body}
      record={{}}
      send={(body) => call(routes.cancel, { params: { id }, body })}
      done={t("Membership cancelled", "退会を受け付けました")}
    >
      <SelectInput
        source="reason"
        label={t("Their reason", "退会理由")}
        emptyText={t("Not given", "回答なし")}
        choices={choicesOf(CANCEL_REASONS, (reason) => REASON_WORDS[reason])}
      />
      <TextInput
        source="note"
        label={t("Note", "メモ")}
        multiline
        helperText={t(
          "The member can read this in their data export.",
          "このメモは、会員がデータをエクスポートすると本人も読めます。",
        )}
      />
    </FormButton>
  );
}

export function MemberPage() {
  const { id = "" } = useParams();
  return (
    <QueryView query={useRoute(routes.get, { params: { id } })}>
      {(member) => (
        <Page
          key={id}
          overline={t("Member", "会員")}
          subtitle={contactOf(member)}
          title={member.name || t("Deleted member", "削除済みの会員")}
          actions={<CancelButton member={member} />}
        >
          {member.sharedCodeSuspected && (
            <Alert severity="warning">
              {t(
                `This member entered while already inside ${member.reentries} times in the last ${SHARED_CODE.withinDays} days. They may be sharing their code, or forgetting to scan out.`,
                `この会員は過去${SHARED_CODE.withinDays}日間に${member.reentries}回、在館中のまま再入館しています。コードを共有しているか、退館時のスキャンを忘れている可能性があります。`,
              )}
            </Alert>
          )}
          <Columns shares={[2, 1]}>
            <Stack spacing={2}>
              <PaymentsPanel member={member} />
              <MemberBookingsPanel member={member} />
              <VisitsPanel member={member} />
            </Stack>
            <Stack spacing={2}>
              <MembershipPanel member={member} />
              <MembershipActions member={member} />
              <DetailsPanel member={member} />
              {!member.deletedAt && <AccountPanel member={member} />}
              <HistoryPanel member={member} />
            </Stack>
          </Columns>
        </Page>
      )}
    </QueryView>
  );
}
