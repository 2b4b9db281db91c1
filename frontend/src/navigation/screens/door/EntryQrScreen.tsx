import { SECOND } from "@gym/contract/platform/durations";
import { STATE_RULES } from "@gym/contract/members/membership/state";
import { useEffect, useState } from "react";
import { useOnline } from "@/api/connection";
import { usePresenceQuery } from "@/api/entryService";
import type { Failure } from "@/api/failure";
import { useMembershipQuery } from "@/api/membershipService";
import { serverNow } from "@/api/serverClock";
import { Button, Notice, Screen, Stack } from "@/components";
import { lightUpDisplay } from "@/device/doorDisplay";
import { useGoBack } from "@/hooks/useGoBack";
import { useAppState, useOnScreen } from "@/hooks/useOnScreen";
import { useI18n } from "@/i18n";
import { MembershipNotice } from "../members/membership/MembershipNotice";
import { CodeCard, Countdown } from "./components/CodeCard";
import { DemoDoor } from "./components/DemoDoor";
import { EntryHeading } from "./components/EntryHeading";
import { WayOut } from "./components/WayOut";
import { CallChain } from "./help/CallChain";
import { HelpButton } from "./help/HelpButton";
import { useEntryCode } from "./useEntryCode";
import { useOpenVisit } from "./useOpenVisit";

function NoCode({ failure, retry }: { failure: Failure; retry: () => void }) {
  const { t } = useI18n();
  const unreachable = failure.kind === "offline" || failure.kind === "timeout";
  return (
    <Notice
      icon={unreachable ? "cloud-offline-outline" : "alert-circle-outline"}
      title={t(unreachable ? "entry.connect" : "common.failure.title")}
      message={unreachable ? t("entry.connectHint") : failure.message}
      action={{ label: t("common.retry"), variant: "outlined", onPress: retry }}
    />
  );
}

function LiveCode() {
  const { t } = useI18n();
  const goBack = useGoBack();
  const onScreen = useOnScreen();
  const online = useOnline();
  const [openedAt] = useState(serverNow);
  const presence = usePresenceQuery(undefined, {
    pollingInterval: onScreen && online ? SECOND : 0,
  }).data;
  const visit = useOpenVisit()?.visit;
  const { code, failure, elsewhere, now, retry } = useEntryCode(
    onScreen,
    presence,
  );
  const lastScan = presence?.lastScan;
  const isNews = lastScan && Date.parse(lastScan.at) > openedAt;
  // An entry is no longer news once its visit has been closed some other way.
  const scan =
    isNews && (lastScan.direction === "out" || visit) ? lastScan : null;

  // iOS keeps a brightness for every app, so it is given back as soon as this one stops being in front.
  const lit = useAppState() !== "inactive" && onScreen;
  useEffect(() => (lit ? lightUpDisplay() : undefined), [lit]);

  if (failure && !code) return <NoCode failure={failure} retry={retry} />;
  if (elsewhere)
    return (
      <Notice
        icon="phone-portrait-outline"
        title={t("entry.elsewhere.title")}
        message={t("entry.elsewhere.message")}
        action={{ label: t("entry.elsewhere.action"), onPress: retry }}
      />
    );
  return (
    <Stack gap="gutter" style={{ flexGrow: 1 }}>
      <EntryHeading scan={scan} visit={visit} />
      <CodeCard code={code} />
      <Countdown
        code={code}
        now={now}
        offline={Boolean(failure)}
        onRefresh={retry}
      />
      <Stack gap="sm">
        {scan && <Button label={t("common.done")} onPress={goBack} />}
        <DemoDoor token={code?.token} direction={visit ? "out" : "in"} />
      </Stack>
    </Stack>
  );
}

function LockedOut() {
  const visit = useOpenVisit()?.visit;
  if (visit) return <WayOut visit={visit} />;
  return (
    <Stack justify="center" style={{ flexGrow: 1 }}>
      <MembershipNotice />
    </Stack>
  );
}

export function EntryQrScreen() {
  const membership = useMembershipQuery().data;
  const lockedOut = membership && !STATE_RULES[membership.state].mayEnter;
  return (
    <Screen leave="close">
      {lockedOut ? <LockedOut /> : <LiveCode />}
      <Stack gap="xxs">
        <HelpButton />
        <CallChain />
      </Stack>
    </Screen>
  );
}
