import type {
  Membership,
  PauseMonths,
  PauseOffer,
} from "@gym/contract/members/membership/membership";
import { STATE_RULES } from "@gym/contract/members/membership/state";
import { useState } from "react";
import { pauseMembership, usePauseOfferQuery } from "@/api/membershipService";
import {
  Button,
  Card,
  ChoiceGroup,
  Notice,
  QueryView,
  RetryBanner,
  Screen,
  showToast,
} from "@/components";
import { useGoBack } from "@/hooks/useGoBack";
import { useI18n } from "@/i18n";
import { ReleasedBookings } from "./ReleasedBookings";
import { Timeline } from "./Timeline";
import { useMembershipAction } from "./useMembershipAction";
import { WithMembership } from "./WithMembership";

export const canPause = ({ state, nextCharge }: Membership): boolean =>
  STATE_RULES[state].cancels === "atPeriodEnd" && nextCharge !== null;

export function PauseScreen() {
  const { t } = useI18n();
  return (
    <WithMembership>
      {(membership) =>
        canPause(membership) ? (
          <ChooseLength {...membership} />
        ) : (
          <Screen title={t("membership.pause.label")}>
            <Notice icon="pause" title={t("membership.pause.notNow")} />
          </Screen>
        )
      }
    </WithMembership>
  );
}

function ChooseLength(membership: Membership) {
  const { t, format } = useI18n();
  const goBack = useGoBack();
  const offer = usePauseOfferQuery();
  const [chosen, setChosen] = useState<PauseMonths>();
  const choices = offer.currentData?.choices ?? [];
  const choice =
    choices.find(({ months, nextCharge }) =>
      chosen ? months === chosen : nextCharge.at === membership.pause?.until,
    ) ?? choices[0];
  const { run, busy, error } = useMembershipAction(() => {
    showToast(t("membership.pause.done"));
    goBack();
  });
  const confirm = () =>
    choice && void run(() => pauseMembership(choice.months));

  return (
    <Screen
      title={t("membership.pause.title")}
      subtitle={t("membership.pause.subtitle")}
      footer={
        choice && (
          <>
            <RetryBanner error={error} onRetry={confirm} />
            <Button
              label={t("membership.pause.confirm", { count: choice.months })}
              onPress={confirm}
              busy={busy}
            />
          </>
        )
      }
    >
      <QueryView query={offer} compact>
        {({ from }) =>
          choice && (
            <>
              <ChoiceGroup
                label={t("membership.pause.length")}
                options={choices.map(({ months, nextCharge }) => ({
                  value: months,
                  label: t("membership.pause.months", { count: months }),
                  hint: t("membership.pause.backOn", {
                    date: format.date(
                      nextCharge.at,
                      membership.utcOffsetMinutes,
                      "full",
                    ),
                  }),
                }))}
                value={choice.months}
                onChange={setChosen}
              />
              <Consequences membership={membership} from={from} {...choice} />
            </>
          )
        }
      </QueryView>
    </Screen>
  );
}

function Consequences({
  membership: { currency, utcOffsetMinutes },
  from,
  nextCharge,
}: PauseOffer["choices"][number] & { membership: Membership; from: string }) {
  const { t, format } = useI18n();
  return (
    <>
      <Card>
        <Timeline
          milestones={[
            {
              icon: "pause",
              title: t("membership.pause.starts", {
                time: format.dateTime(from, utcOffsetMinutes),
              }),
              detail: t("membership.pause.startsDetail"),
            },
            {
              icon: "repeat",
              title: t("membership.offer.next", {
                date: format.date(nextCharge.at, utcOffsetMinutes, "full"),
                amount: format.money(nextCharge.amount, currency),
              }),
              detail: t("membership.pause.endsDetail"),
            },
          ]}
        />
      </Card>
      <ReleasedBookings
        from={from}
        footnote={t("membership.pause.releasedNote")}
      />
    </>
  );
}
