import {
  GYM_COLUMNS,
  GYM_FILE,
  gymFileRoutes,
  OPTIONAL_GYM_COLUMNS,
} from "@gym/contract/office/gymImport";
import { call } from "../api/client";
import { FileImportButton } from "../components/FileImportButton";
import { t } from "../language/text";
import { counted, figure } from "../words";
import { ImportPreview } from "./ImportPreview";

const NEEDED = GYM_COLUMNS.filter(
  (column) => !OPTIONAL_GYM_COLUMNS.includes(column),
).join(", ");
const OPTIONAL = OPTIONAL_GYM_COLUMNS.join(", ");

export const ImportButton = () => (
  <FileImportButton
    label={t("Import", "インポート")}
    title={t("Import gyms", "店舗をインポート")}
    intro={t(
      `A CSV file with the columns ${NEEDED}, and if you like ${OPTIONAL}. A known code updates its gym.`,
      `${NEEDED} の列を持つCSVファイルです（${OPTIONAL} は任意）。登録済みの店舗コードは、その店舗を更新します。`,
    )}
    limits={GYM_FILE}
    send={(file, query) => call(gymFileRoutes.importGyms, { file, query })}
    preview={(result) => <ImportPreview result={result} />}
    action={({ created, updated }) =>
      created + updated === 0
        ? null
        : t(
            `Import ${counted(created + updated, "gym")}`,
            `${figure(created + updated)}店舗をインポート`,
          )
    }
    isUnfinished={({ bookingsAffected }) => bookingsAffected > 0}
    done={({ created, updated }) =>
      t(
        `${figure(created)} created, ${figure(updated)} updated`,
        `${figure(created)}件を追加、${figure(updated)}件を更新しました`,
      )
    }
  />
);
