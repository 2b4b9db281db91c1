import { staffAccountRoutes } from "@gym/contract/office/accounts";
import { PasswordInput } from "react-admin";
import { call } from "../api/client";
import { FormButton } from "../components/FormButton";
import { t } from "../language/text";

const route = staffAccountRoutes.changePassword;

export const ChangePasswordButton = () => (
  <FormButton
    title={t("Change password", "パスワードを変更")}
    label={t("Password", "パスワード")}
    intro={t(
      "Your other devices will be signed out.",
      "ほかの端末ではログアウトされます。",
    )}
    schema={route.body}
    record={{}}
    send={(body) => call(route, { body })}
    done={t("Password changed", "パスワードを変更しました")}
  >
    <PasswordInput
      source="password"
      label={t("Current password", "現在のパスワード")}
      autoComplete="current-password"
    />
    <PasswordInput
      source="newPassword"
      label={t("New password", "新しいパスワード")}
      autoComplete="new-password"
    />
  </FormButton>
);
