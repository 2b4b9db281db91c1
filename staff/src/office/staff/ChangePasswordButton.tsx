import { staffAccountRoutes } from "@gym/contract/office/accounts";
import { PasswordInput } from "react-admin";
import { call } from "../api/client";
import { FormButton } from "../components/FormButton";

const route = staffAccountRoutes.changePassword;

export const ChangePasswordButton = () => (
  <FormButton
    title="Change password"
    label="Password"
    intro="Your other devices will be signed out."
    schema={route.body}
    record={{}}
    send={(body) => call(route, { body })}
    done="Password changed"
  >
    <PasswordInput
      source="password"
      label="Current password"
      autoComplete="current-password"
    />
    <PasswordInput
      source="newPassword"
      label="New password"
      autoComplete="new-password"
    />
  </FormButton>
);
