import type { Member } from "@gym/contract/members/accounts/member";
import { useNavigation } from "@react-navigation/native";
import { useConfigQuery } from "@/api/configService";
import { refreshShownData } from "@/api/connection";
import { useGymQuery } from "@/api/locationService";
import { useMeQuery } from "@/api/memberService";
import { QueryView, Screen, SettingsGroup, ValueRow } from "@/components";
import { useOpenLink } from "@/hooks/useOpenLink";
import { useI18n } from "@/i18n";
import { useStage } from "@/store/session";
import { LegalGroup } from "../legal/LegalScreen";
import { ACCOUNT_LINKS, ACCOUNT_SECTIONS } from "./accountParts";
import { DataGroup } from "./components/DataGroup";
import { PreferencesGroup } from "./components/PreferencesGroup";
import { SignOutRow } from "./components/SignOutRow";
import { VerifyEmailCard } from "./VerifyEmailCard";

function ProfileGroup({ me }: { me: Member }) {
  const { t, format } = useI18n();
  const navigation = useNavigation();
  const { currentData: gym } = useGymQuery(
    { params: { id: me.homeLocationId ?? "" } },
    { skip: !me.homeLocationId },
  );
  return (
    <SettingsGroup title={t("account.profile")}>
      <ValueRow
        label={t("account.field.name")}
        value={me.name}
        onPress={() => navigation.navigate("AccountName")}
      />
      <ValueRow
        label={t("account.homeGym")}
        value={me.homeLocationId ? gym?.name : t("account.notSet")}
        onPress={() => navigation.navigate("AccountHomeGym")}
      />
      <ValueRow
        label={t("account.field.birthDate")}
        value={format.day(me.birthDate, "full")}
      />
    </SettingsGroup>
  );
}

function SignInGroup({ me }: { me: Member }) {
  const { t } = useI18n();
  const navigation = useNavigation();
  const { data: config } = useConfigQuery();
  const change = (screen: "AccountEmail" | "AccountPhone", possible = true) =>
    possible ? () => navigation.navigate(screen) : undefined;
  return (
    <SettingsGroup title={t("account.signingIn")}>
      <ValueRow
        label={t("account.field.email")}
        detail={me.email ?? t("account.notSet")}
        onPress={change("AccountEmail", config?.sendsMail)}
      />
      <ValueRow
        label={t("account.field.phone")}
        detail={me.phone ?? t("account.notSet")}
        onPress={change("AccountPhone", config?.sendsTexts)}
      />
      {me.email !== null && (
        <ValueRow
          label={t("account.field.password")}
          detail={me.hasPassword ? undefined : t("account.notSet")}
          onPress={() => navigation.navigate("AccountPassword")}
        />
      )}
      <ValueRow
        label={t("account.devices.title")}
        onPress={() => navigation.navigate("AccountDevices")}
      />
    </SettingsGroup>
  );
}

function MemberGroups() {
  const { t } = useI18n();
  const openLink = useOpenLink();
  return (
    <>
      {Object.entries(ACCOUNT_SECTIONS).map(([name, Section]) => (
        <Section key={name} />
      ))}
      <SettingsGroup>
        {ACCOUNT_LINKS.map(({ label, icon, path }) => (
          <ValueRow
            key={path}
            label={t(label)}
            icon={icon}
            onPress={() => openLink(path)}
          />
        ))}
      </SettingsGroup>
    </>
  );
}

export function AccountScreen() {
  const { t } = useI18n();
  const query = useMeQuery();
  const isMember = useStage() === "member";
  return (
    <Screen
      title={t("account.title")}
      subtitle={query.data?.name}
      onRefresh={refreshShownData}
    >
      {isMember && <MemberGroups />}
      <QueryView compact query={query}>
        {(me) => (
          <>
            <ProfileGroup me={me} />
            <SignInGroup me={me} />
            <VerifyEmailCard />
          </>
        )}
      </QueryView>
      <PreferencesGroup />
      <DataGroup />
      <LegalGroup title={t("chain.legal")} />
      <SignOutRow />
    </Screen>
  );
}
