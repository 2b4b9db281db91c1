import { STATE_RULES } from "@gym/contract/members/membership/state";
import { cardName } from "@gym/contract/members/membership/card";
import { type MemberFile } from "@gym/contract/office/members";
import { PAYMENT_WORDS } from "../billing/paymentColumns";
import { useChainZone } from "../api/queries";
import { Facts, Padded, Panel } from "../components/Page";
import { Pill, StatusPill } from "../components/Pill";
import { Named } from "../components/Table";
import { dateInWords, timeInWords } from "../time";
import { money, REASON_WORDS } from "../words";
import { t } from "../language/text";

const EVENT_WORDS: Record<string, string> = {
  joined: t("Joined", "入会"),
  rejoined: t("Rejoined", "再入会"),
  recovered: t("Recovered", "利用再開"),
  suspended: t("Suspended", "利用停止"),
  cancelled: t("Cancelled", "退会申請"),
  resumed: t("Resumed", "退会の取り消し"),
  ended: t("Ended", "退会"),
  erased: t("Erased", "アカウント削除"),
  pause_planned: t("Asked to pause", "休会申請"),
  pause_undone: t("Undid the pause", "休会の取り消し"),
  paused: t("Paused", "休会開始"),
  pause_ended: t("Pause ended", "休会終了"),
  card_added: t("Added a card", "カード登録"),
  imported: t("Imported", "インポート"),
  complimentary: t("Made complimentary", "会費無料に変更"),
  credited: t("Given a credit", "割引を付与"),
  disputed: t("Payment disputed", "支払いへの異議申し立て"),
  dispute_won: t("Dispute won", "異議申し立ての棄却"),
  stopped: t("Ended by staff", "スタッフが契約を終了"),
  barred: t("Barred", "利用禁止"),
  unbarred: t("Bar lifted", "利用禁止の解除"),
};

export function MembershipPanel({ member }: { member: MemberFile }) {
  const zone = useChainZone();
  const { price, credit, currency, nextCharge, endsAt, card, state } =
    member.membership;
  const { currentPeriodEnd, pause, priceChange, complimentary, needsCard } =
    member.membership;
  const { periodStart, lastDecline } = member;
  const day = (at: string) => dateInWords(at, zone);
  const cardInWords = card
    ? `${cardName(card)}, ${card.expMonth}/${card.expYear}`
    : nextCharge && t("On file", "登録済み");

  return (
    <Panel
      title={t("Membership", "契約")}
      actions={
        <>
          {member.barred && (
            <Pill label={t("Barred", "利用禁止")} tone="danger" />
          )}
          <StatusPill status={state} />
        </>
      }
    >
      <Padded>
        <Facts
          facts={{
            [t("Monthly fee", "月会費")]: complimentary
              ? t("Complimentary", "無料")
              : money(price, currency),
            [t("New fee", "改定後の月会費")]:
              !STATE_RULES[state].isOver &&
              priceChange &&
              t(
                `${money(priceChange.price, currency)} from ${day(priceChange.from)}`,
                `${day(priceChange.from)}から${money(priceChange.price, currency)}`,
              ),
            [t("Paid period", "支払い済みの期間")]:
              currentPeriodEnd &&
              `${periodStart ? day(periodStart) : ""} – ${day(currentPeriodEnd)}`,
            [t("Pause", "休会")]:
              pause && `${day(pause.from)} – ${day(pause.until)}`,
            [t("Next charge", "次回の請求")]:
              nextCharge &&
              t(
                `${money(nextCharge.amount, currency)} on ${dateInWords(nextCharge.at, zone)}`,
                `${dateInWords(nextCharge.at, zone)}に${money(nextCharge.amount, currency)}`,
              ),
            [STATE_RULES[state].isOver
              ? t("Ended", "退会日")
              : t("Ends", "退会予定日")]: endsAt && timeInWords(endsAt, zone),
            [t("Credit", "割引残高")]: credit > 0 && money(credit, currency),
            [t("Card", "カード")]: needsCard
              ? t("Needed from the member", "会員による登録待ち")
              : cardInWords,
            [t("Last decline", "直近の決済エラー")]:
              lastDecline &&
              `${PAYMENT_WORDS[lastDecline.reason]} · ${day(lastDecline.at)}`,
          }}
        />
      </Padded>
    </Panel>
  );
}

export function DetailsPanel({ member }: { member: MemberFile }) {
  const zone = useChainZone();
  return (
    <Panel title={t("Details", "基本情報")}>
      <Padded>
        <Facts
          facts={{
            [t("Born", "生年月日")]:
              member.birthDate && dateInWords(member.birthDate),
            [t("Home gym", "ホーム店舗")]: member.homeLocationName,
            [t("Signed up", "登録日")]: dateInWords(member.createdAt, zone),
            [t("Deleted", "削除日")]:
              member.deletedAt && dateInWords(member.deletedAt, zone),
          }}
        />
      </Padded>
    </Panel>
  );
}

export function HistoryPanel({ member }: { member: MemberFile }) {
  const zone = useChainZone();
  if (member.history.length === 0) return null;
  return (
    <Panel title={t("History", "履歴")}>
      <Padded>
        {member.history
          .toReversed()
          .map(({ event, reason, note, amount, at }, index) => (
            <Named
              key={index}
              name={EVENT_WORDS[event] ?? event}
              detail={[
                timeInWords(at, zone),
                reason && REASON_WORDS[reason],
                amount && money(amount, member.membership.currency),
                note,
              ]
                .filter(Boolean)
                .join(" · ")}
            />
          ))}
      </Padded>
    </Panel>
  );
}
