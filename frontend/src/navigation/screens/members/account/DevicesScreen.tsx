import type { Device } from "@gym/contract/members/accounts/credentials";
import {
  useDevicesQuery,
  useSignOutDeviceMutation,
  useSignOutOtherDevicesMutation,
} from "@/api/accountService";
import {
  Button,
  ListScreen,
  Pill,
  QueryView,
  RetryBanner,
  RowCard,
} from "@/components";
import { useI18n } from "@/i18n";

function DeviceRow({ device }: { device: Device }) {
  const { t, format } = useI18n();
  const [signOutDevice, { isLoading, error }] = useSignOutDeviceMutation();
  const { id, system, browser, current, lastUsedAt } = device;
  const signOut = () => void signOutDevice({ params: { id } });
  const name = system
    ? t("account.devices.name", {
        system,
        client: browser ?? t("account.devices.app"),
      })
    : (browser ?? t("account.devices.unknown"));

  return (
    <RowCard
      icon={
        system === "iOS" || system === "Android"
          ? "phone-portrait-outline"
          : "desktop-outline"
      }
      title={name}
      detail={
        current
          ? undefined
          : t("account.devices.lastUsed", { when: format.dateTime(lastUsedAt) })
      }
      trailing={
        current ? (
          <Pill label={t("account.devices.current")} />
        ) : (
          <Button
            small
            variant="outlined"
            label={t("account.signOut.action")}
            aria-label={t("account.devices.signOut", { name })}
            busy={isLoading}
            onPress={signOut}
          />
        )
      }
    >
      <RetryBanner error={error} onRetry={signOut} />
    </RowCard>
  );
}

export function DevicesScreen() {
  const { t } = useI18n();
  const query = useDevicesQuery();
  const [signOutOthers, { isLoading, error }] =
    useSignOutOtherDevicesMutation();
  const devices = [...(query.data?.items ?? [])].sort(
    (a, b) => Number(b.current) - Number(a.current),
  );

  return (
    <ListScreen
      title={t("account.devices.title")}
      subtitle={t("account.devices.subtitle")}
      data={devices}
      keyExtractor={(device) => device.id}
      renderItem={({ item }) => <DeviceRow device={item} />}
      onRefresh={query.refetch}
      empty={<QueryView query={query}>{() => null}</QueryView>}
      footer={
        devices.length > 1 && (
          <>
            <RetryBanner error={error} onRetry={() => void signOutOthers()} />
            <Button
              label={t("account.devices.signOutOthers")}
              busy={isLoading}
              onPress={() => void signOutOthers()}
            />
          </>
        )
      }
    />
  );
}
