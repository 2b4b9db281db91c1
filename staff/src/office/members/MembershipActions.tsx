import { STATE_RULES } from "@gym/contract/members/membership/state";
import { membershipAdminRoutes as routes } from "@gym/contract/office/billing";
import type { MemberFile } from "@gym/contract/office/members";
import { TextInput } from "react-admin";
import { call } from "../api/client";
import { AmountInput } from "../billing/AmountInput";
import { ActionButton } from "../components/ActionButton";
import { AdminOnly } from "../components/AdminOnly";
import { FormButton } from "../components/FormButton";
import { Padded, Panel, Row } from "../components/Page";
import { t } from "../language/text";

interface Target {
  params: { id: string };
}

const NoteInput = ({ source = "note", label = t("Note", "メモ") }) => (
  <TextInput
    source={source}
    label={label}
    multiline
    helperText={t(
      "The member can read this in their data export.",
      "このメモは、会員がデータをエクスポートすると本人も読めます。",
    )}
  />
);

const CreditButton = (target: Target) => (
  <FormButton
    variant="outlined"
    title={t("Give a credit", "割引を付与")}
    intro={t(
      "It comes off their next bills, and they will be told.",
      "次回以降の請求から差し引きます。会員には通知が届きます。",
    )}
    schema={routes.credit.body}
    record={{}}
    send={(body) => call(routes.credit, { ...target, body })}
    done={t("Credit given", "割引を付与しました")}
  >
    <AmountInput source="amount" label={t("Amount", "金額")} />
    <NoteInput />
  </FormButton>
);

const ComplimentaryButton = (target: Target) => (
  <FormButton
    variant="outlined"
    title={t("Make complimentary", "会費を無料にする")}
    intro={t(
      "They can use every gym from now, and are never billed, until the membership is ended. Nothing is refunded.",
      "契約を終了するまで、請求なしで全店舗を利用できます。支払い済みの会費は返金されません。",
    )}
    schema={routes.complimentary.body}
    record={{}}
    send={(body) => call(routes.complimentary, { ...target, body })}
    done={t("The membership is complimentary", "会費を無料にしました")}
  >
    <NoteInput />
  </FormButton>
);

const EndButton = (target: Target) => (
  <FormButton
    variant="outlined"
    color="error"
    title={t("End now", "今すぐ終了")}
    submitLabel={t("End the membership", "契約を終了する")}
    intro={t(
      "Entry stops at once and their bookings are released. Nothing is refunded, and they may rejoin.",
      "ただちに入館できなくなり、予約は取り消されます。返金は行われず、再入会は可能です。",
    )}
    schema={routes.end.body}
    record={{}}
    send={(body) => call(routes.end, { ...target, body })}
    done={t("Membership ended", "契約を終了しました")}
  >
    <NoteInput />
  </FormButton>
);

const BarButton = (target: Target) => (
  <FormButton
    variant="outlined"
    color="error"
    title={t("Bar", "利用禁止")}
    submitLabel={t("Bar this person", "利用禁止にする")}
    intro={t(
      "Their membership ends at once and nothing more is charged. They cannot rejoin, even on a new account with an address or phone number that they have verified, until an admin lifts the bar.",
      "契約はただちに終了し、以降の請求はありません。管理者が解除するまで、確認済みのメールアドレスや電話番号で作り直したアカウントでも再入会できません。",
    )}
    schema={routes.bar.body}
    record={{}}
    send={(body) => call(routes.bar, { ...target, body })}
    done={t("Barred", "利用禁止にしました")}
  >
    <NoteInput source="reason" label={t("Reason", "理由")} />
  </FormButton>
);

const UnbarButton = (target: Target) => (
  <ActionButton
    variant="outlined"
    label={t("Lift the bar", "利用禁止を解除")}
    question={{
      title: t("Lift the bar?", "利用禁止を解除しますか？"),
      message: t(
        "They will be able to join again.",
        "再び入会できるようになります。",
      ),
      yes: t("Lift the bar", "解除する"),
    }}
    send={() => call(routes.unbar, target)}
    done={t("Bar lifted", "利用禁止を解除しました")}
  />
);

function UndoButton({ label, ...target }: Target & { label: string }) {
  return (
    <ActionButton
      variant="outlined"
      label={label}
      question={{
        title: label,
        message: t(
          "The membership renews and is charged as before. Do this only at the member's request.",
          "契約はこれまでどおり更新され、請求が行われます。会員から依頼があった場合のみ行ってください。",
        ),
        yes: t("Undo it", "取り消す"),
      }}
      send={() => call(routes.resume, target)}
      done={t("The membership continues", "契約は継続します")}
    />
  );
}

export function MembershipActions({ member }: { member: MemberFile }) {
  const { barred, deletedAt, membership } = member;
  const { isLeaving, cancels, paysTo } = STATE_RULES[membership.state];
  const params = { id: member.id };
  if (deletedAt && !barred) return null;
  return (
    <Panel title={t("Change the membership", "契約の変更")}>
      <Padded>
        <Row>
          {isLeaving && (
            <UndoButton
              params={params}
              label={t("Undo the cancellation", "退会を取り消す")}
            />
          )}
          {membership.pause && !paysTo && (
            <UndoButton
              params={params}
              label={t("Undo the pause", "休会を取り消す")}
            />
          )}
          <AdminOnly>
            {barred && <UnbarButton params={params} />}
            {!barred && !membership.complimentary && (
              <>
                <CreditButton params={params} />
                <ComplimentaryButton params={params} />
              </>
            )}
          </AdminOnly>
          {(cancels || isLeaving) && <EndButton params={params} />}
          {!membership.barred && <BarButton params={params} />}
        </Row>
      </Padded>
    </Panel>
  );
}
