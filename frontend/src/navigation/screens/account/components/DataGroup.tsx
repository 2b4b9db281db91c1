import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { fetchMyData } from "../../../../api/accountService";
import {
  RetryBanner,
  SettingsGroup,
  Spinner,
  ValueRow,
} from "../../../../components";
import { saveFile } from "../../../../device/saveFile";
import { useI18n } from "../../../../i18n";

export function DataGroup() {
  const { t } = useI18n();
  const navigation = useNavigation();
  const [{ busy, error }, setProgress] = useState<{
    busy?: boolean;
    error?: unknown;
  }>({});

  function exportData() {
    if (busy) return;
    setProgress({ busy: true });
    fetchMyData()
      .then((data) =>
        saveFile(
          "my-gym-data.json",
          "application/json",
          JSON.stringify(data, null, 2),
        ),
      )
      .then(
        () => setProgress({}),
        (error: unknown) => setProgress({ error }),
      );
  }

  return (
    <>
      <SettingsGroup title={t("account.data")}>
        <ValueRow
          label={t("account.export")}
          detail={t("account.exportDetail")}
          trailing={busy && <Spinner />}
          onPress={exportData}
        />
        <ValueRow
          label={t("account.deletion.row")}
          onPress={() => navigation.navigate("DeleteAccount")}
        />
      </SettingsGroup>
      <RetryBanner error={error} onRetry={exportData} />
    </>
  );
}
