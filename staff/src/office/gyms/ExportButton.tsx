import { gymFileRoutes } from "@gym/contract/office/gymImport";
import { downloadCSV } from "react-admin";
import { respondTo } from "../api/client";
import { ActionButton } from "../components/ActionButton";
import { t } from "../language/text";

async function downloadGyms() {
  const bytes = await (await respondTo(gymFileRoutes.exportGyms)).arrayBuffer();
  // Spreadsheets look for the byte order mark, which `text()` would drop.
  downloadCSV(
    new TextDecoder("utf-8", { ignoreBOM: true }).decode(bytes),
    "gyms",
  );
}

export const ExportButton = () => (
  <ActionButton
    label={t("Export", "エクスポート")}
    send={downloadGyms}
    done={t("Saved as gyms.csv", "gyms.csv として保存しました")}
  />
);
