import {
  Banner,
  Button,
  DangerRow,
  Notice,
  Screen,
  SettingsGroup,
  Spinner,
  ValueRow,
} from "@/components";
import type { DeviceKind } from "@/device/bluetooth/readings";
import type { NearbyDevice } from "@/device/bluetooth/transport";
import { openSystemSettings } from "@/device/systemSettings";
import { useI18n } from "@/i18n";
import { pairedDevices } from "./pairedDevices";
import { useDevice } from "./useDevice";

export const ScaleScreen = () => <DeviceScreen kind="scale" />;
export const WatchScreen = () => <DeviceScreen kind="watch" />;

function DeviceScreen({ kind }: { kind: DeviceKind }) {
  const { t } = useI18n();
  const paired = pairedDevices.useValue()[kind];
  const { isBusy, problem, saved, nearby, search, read, stop } =
    useDevice(kind);
  const nameOf = ({ name }: NearbyDevice) => name ?? t("body.devices.unnamed");

  function pairWith(device: NearbyDevice | undefined) {
    void pairedDevices.update((all) => ({ ...all, [kind]: device }));
    // The system bonds with a device at the first connection, while it is in pairing mode.
    if (device) void read(device.id);
    else stop();
  }

  const action = paired
    ? {
        label: t(`body.devices.read.${kind}`),
        onPress: () => void read(paired.id),
      }
    : { label: t("body.devices.pair"), onPress: () => void search() };

  return (
    <Screen
      title={t(`body.devices.${kind}`)}
      footer={
        isBusy ? (
          <Button
            variant="outlined"
            label={t("body.devices.stop")}
            onPress={stop}
          />
        ) : (
          <Button {...action} />
        )
      }
    >
      <Notice
        icon={`${kind}-outline`}
        title={paired ? nameOf(paired) : t("body.devices.notPaired")}
        message={t(`body.devices.${paired ? "reading" : "howToPair"}.${kind}`)}
      >
        {isBusy && <Spinner />}
      </Notice>
      {saved && (
        <Banner
          icon="checkmark-circle-outline"
          message={t("body.devices.saved", { figures: saved })}
        />
      )}
      {problem && (
        <Banner
          tone="danger"
          icon="bluetooth-outline"
          message={t(`body.devices.problem.${problem}`)}
          action={
            problem === "denied" && openSystemSettings
              ? { label: t("common.openSettings"), onPress: openSystemSettings }
              : undefined
          }
        />
      )}
      {!paired && nearby.length > 0 && (
        <SettingsGroup title={t("body.devices.nearby")}>
          {nearby.map((device) => (
            <ValueRow
              key={device.id}
              label={nameOf(device)}
              onPress={() => pairWith(device)}
            />
          ))}
        </SettingsGroup>
      )}
      {paired && (
        <SettingsGroup>
          <DangerRow
            label={t("body.devices.forget")}
            onPress={() => pairWith(undefined)}
          />
        </SettingsGroup>
      )}
    </Screen>
  );
}
