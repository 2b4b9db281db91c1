import type { Invitation, Referral } from "@gym/contract/members/referral";
import { setStringAsync } from "expo-clipboard";
import { StyleSheet } from "react-native";
import {
  useInvitationQuery,
  useReferralsInfiniteQuery,
} from "@/api/referralService";
import {
  Button,
  IconButton,
  IconDisc,
  PagedListScreen,
  Pill,
  QueryView,
  Row,
  RowCard,
  SectionHeader,
  showToast,
  Stack,
  Text,
} from "@/components";
import { shareText } from "@/device/share";
import { useChainName } from "@/hooks/useChainName";
import { useI18n } from "@/i18n";
import { radius, space, stroke, useTheme } from "@/theme";

async function copy(text: string, confirmation: string) {
  if (await setStringAsync(text)) showToast(confirmation);
}

function InvitationCard({ code, credit, currency }: Invitation) {
  const { t, format } = useI18n();
  const { colors } = useTheme();
  const amount = format.money(credit, currency);
  return (
    <Stack align="center" gap="lg">
      <IconDisc icon="people-outline" />
      <Text variant="overline">{t("referral.title")}</Text>
      <Text variant="title" align="center" heading={1}>
        {credit > 0
          ? t("referral.headline", { amount })
          : t("referral.plainHeadline")}
      </Text>
      {credit > 0 && (
        <Text color="secondary" align="center">
          {t("referral.how", { amount })}
        </Text>
      )}
      <Row
        wrap
        justify="center"
        style={[styles.codeBox, { borderColor: colors.ink }]}
      >
        <Text
          variant="metric"
          maxFontSizeMultiplier={1.3}
          selectable
          style={styles.code}
        >
          {code}
        </Text>
        <IconButton
          variant="plain"
          icon="copy-outline"
          label={t("referral.copy")}
          onPress={() => void copy(code, t("referral.codeCopied"))}
        />
      </Row>
    </Stack>
  );
}

function ReferralRow({
  referral,
  currency,
}: {
  referral: Referral;
  currency?: string;
}) {
  const { t, format } = useI18n();
  const { state, credit, createdAt, rewardedAt } = referral;
  return (
    <RowCard
      overline={format.date(rewardedAt ?? createdAt, undefined, "full")}
      title={t(`referral.row.${state}`)}
      detail={
        credit && currency
          ? t("referral.earned", { amount: format.money(credit, currency) })
          : undefined
      }
      trailing={
        <Pill
          label={t(`referral.state.${state}`)}
          tone={state === "rewarded" ? "ink" : "neutral"}
        />
      }
    />
  );
}

export function ReferralScreen() {
  const { t } = useI18n();
  const chain = useChainName();
  const invitationQuery = useInvitationQuery();
  const list = useReferralsInfiniteQuery();
  const invitation = invitationQuery.data;

  async function share({ code, link }: Invitation) {
    const message = t("referral.message", { chain, code, link });
    if (!(await shareText(message)))
      await copy(message, t("referral.messageCopied"));
  }

  return (
    <PagedListScreen<Referral>
      header={
        <>
          <QueryView query={invitationQuery}>
            {(data) => <InvitationCard {...data} />}
          </QueryView>
          <SectionHeader title={t("referral.list")} />
        </>
      }
      query={list}
      extraData={invitation}
      renderItem={({ item }) => (
        <ReferralRow referral={item} currency={invitation?.currency} />
      )}
      emptyMessage={t("referral.empty")}
      footer={
        invitation && (
          <Button
            icon="share-outline"
            label={t("referral.share")}
            onPress={() => void share(invitation)}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  codeBox: {
    maxWidth: "100%",
    paddingVertical: space.xs,
    paddingLeft: space.xl,
    paddingRight: space.sm,
    borderRadius: radius.button,
    borderWidth: stroke.choice,
  },
  code: { letterSpacing: space.xxs },
});
