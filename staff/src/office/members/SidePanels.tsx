import { STATE_RULES } from "@gym/contract/members/membership/state";
import { cardName } from "@gym/contract/members/membership/card";
import { type MemberFile } from "@gym/contract/office/members";
import { useChainZone } from "../api/queries";
import { Facts, Padded, Panel } from "../components/Page";
import { StatusPill } from "../components/Pill";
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
};

export function MembershipPanel({ member }: { member: MemberFile }) {
  const zone = useChainZone();
  const { price, credit, currency, nextCharge, endsAt, card, state } =
    member.membership;

  return (
    <Panel
      title={t("Membership", "契約")}
      actions={<StatusPill status={state} />}
    >
      <Padded>
        <Facts
          facts={{
            [t("Monthly fee", "月会費")]: money(price, currency),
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
            [t("Card", "カード")]:
              card && `${cardName(card)}, ${card.expMonth}/${card.expYear}`,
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
          .map(({ event, reason, note, at }, index) => (
            <Named
              key={index}
              name={EVENT_WORDS[event] ?? event}
              detail={[
                timeInWords(at, zone),
                reason && REASON_WORDS[reason],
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
