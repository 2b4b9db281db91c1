import type { Offer } from "@gym/contract/members/membership/membership";
import { StyleSheet } from "react-native";
import { Card, Row, Separator, Stack, Text } from "@/components";
import { useI18n } from "@/i18n";
import { stroke, useTheme } from "@/theme";
import { Timeline } from "./Timeline";

/** The price, what is charged today and next, and how to leave. */
export function OfferCard({ offer }: { offer: Offer }) {
  const { t, format } = useI18n();
  const { colors } = useTheme();
  const { today, next, priceChange, utcOffsetMinutes } = offer;
  const money = (amount: number) => format.money(amount, offer.currency);
  const detail = (part: "today" | "next") => {
    const { creditUsed } = offer[part];
    const usual = t(`membership.offer.${part}Detail`);
    if (creditUsed === 0) return usual;
    return `${t("membership.afterCredit", { credit: money(creditUsed) })} ${usual}`;
  };

  return (
    <Card style={[styles.card, { borderColor: colors.ink }]}>
      <Row wrap justify="space-between">
        <Stack gap="xxs">
          <Text variant="section">{t("membership.offer.plan")}</Text>
          <Text variant="caption">{t("membership.offer.noFee")}</Text>
        </Stack>
        <Stack gap="none" align="flex-end">
          <Text variant="feature">{money(offer.price)}</Text>
          <Text variant="caption">{t("membership.offer.perMonth")}</Text>
        </Stack>
      </Row>
      <Separator />
      <Timeline
        milestones={[
          {
            icon: "lock-open",
            title: t("membership.offer.today", { amount: money(today.amount) }),
            detail: detail("today"),
          },
          {
            icon: "repeat",
            title: t("membership.offer.next", {
              date: format.date(next.at, utcOffsetMinutes, "full"),
              amount: money(next.amount),
            }),
            detail: detail("next"),
          },
          {
            icon: "exit-outline",
            title: t("membership.offer.cancel"),
            detail: t("membership.offer.cancelDetail"),
          },
        ]}
      />
      {priceChange && (
        <Text variant="caption">
          {t("membership.offer.newPrice", {
            date: format.date(priceChange.from, utcOffsetMinutes, "full"),
            price: money(priceChange.price),
          })}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { borderWidth: stroke.choice } });
