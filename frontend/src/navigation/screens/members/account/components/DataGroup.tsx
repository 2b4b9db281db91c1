import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { fetchMyData, myPhotosRequest } from "@/api/accountService";
import { RetryBanner, SettingsGroup, Spinner, ValueRow } from "@/components";
import { saveDownload, saveFile } from "@/device/saveFile";
import { useI18n } from "@/i18n";

const EXPORTS = {
  async records() {
    const text = JSON.stringify(await fetchMyData(), null, 2);
    await saveFile("my-gym-data.json", "application/json", text);
  },
  async photos() {
    const { url, headers } = await myPhotosRequest();
    await saveDownload("my-gym-photos.zip", "application/zip", url, headers);
  },
};
type Export = keyof typeof EXPORTS;

export function DataGroup() {
  const { t } = useI18n();
  const navigation = useNavigation();
  const [{ busy, failed, error }, setProgress] = useState<{
    busy?: Export;
    failed?: Export;
    error?: unknown;
  }>({});

  function start(what: Export) {
    if (busy) return;
    setProgress({ busy: what });
    EXPORTS[what]().then(
      () => setProgress({}),
      (error: unknown) => setProgress({ failed: what, error }),
    );
  }

  return (
    <>
      <SettingsGroup title={t("account.data")}>
        <ValueRow
          label={t("account.export")}
          detail={t("account.exportDetail")}
          trailing={busy === "records" && <Spinner />}
          onPress={() => start("records")}
        />
        <ValueRow
          label={t("account.exportPhotos")}
          trailing={busy === "photos" && <Spinner />}
          onPress={() => start("photos")}
        />
        <ValueRow
          label={t("account.deletion.row")}
          onPress={() => navigation.navigate("DeleteAccount")}
        />
      </SettingsGroup>
      {failed && <RetryBanner error={error} onRetry={() => start(failed)} />}
    </>
  );
}
