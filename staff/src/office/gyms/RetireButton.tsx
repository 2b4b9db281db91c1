import type { GymLocation } from "@gym/contract/gyms/location";
import { gymLifeRoutes as routes } from "@gym/contract/office/chain";
import { call } from "../api/client";
import { ActionButton } from "../components/ActionButton";
import { t } from "../language/text";

export const RetireButton = ({
  gym: { id, name, retired },
}: {
  gym: GymLocation;
}) =>
  retired ? (
    <ActionButton
      label={t("Bring the gym back", "営業を再開")}
      send={() => call(routes.reopen, { params: { id } })}
      done={t(
        "Members can find it again. Add its gates next.",
        "会員の検索に再び表示されます。続けてゲートを追加してください。",
      )}
    />
  ) : (
    <ActionButton
      label={t("Retire the gym", "閉店する")}
      question={{
        title: t(`Retire ${name}?`, `${name}を閉店しますか？`),
        message: t(
          "It closes now and leaves the app, and its gates' keys stop working. Members whose home gym it is are asked to choose another. Its history stays.",
          "直ちに閉店してアプリに表示されなくなり、ゲートのキーは無効になります。ここをホーム店舗とする会員には、変更のお願いが届きます。履歴は残ります。",
        ),
        yes: t("Retire it", "閉店する"),
      }}
      send={(query) => call(routes.retire, { params: { id }, query })}
      done={t(`${name} is retired`, `${name}を閉店しました`)}
    />
  );
