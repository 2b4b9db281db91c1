import {
  staffAccountRoutes as routes,
  type StaffAccount,
} from "@gym/contract/office/accounts";
import { STAFF_ROLES } from "@gym/contract/office/signIn";
import {
  BooleanInput,
  PasswordInput,
  RadioButtonGroupInput,
  TextInput,
} from "react-admin";
import { call } from "../api/client";
import { FormButton } from "../components/FormButton";
import { changesTo } from "../components/formValues";
import { filteredPath, ListPage } from "../components/ListPage";
import { Pill } from "../components/Pill";
import { Named } from "../components/Table";
import { choicesOf, ROLE_WORDS } from "../words";
import { t } from "../language/text";
import type { OfficePage } from "../layout/officePage";

const editSchema = routes.change.body.required({ name: true, email: true });

const StaffInputs = () => (
  <>
    <TextInput source="name" label={t("Name", "名前")} />
    <TextInput
      source="email"
      label={t("E-mail", "メールアドレス")}
      type="email"
      autoComplete="off"
    />
    <RadioButtonGroupInput
      source="role"
      label={t("Role", "権限")}
      choices={choicesOf(STAFF_ROLES, (role) => ROLE_WORDS[role])}
      helperText={t(
        "Only admins refund payments, manage staff and read the audit log.",
        "返金、スタッフの管理、操作履歴の閲覧は管理者のみ行えます。",
      )}
    />
  </>
);

const EditButton = ({ account }: { account: StaffAccount }) => (
  <FormButton
    label={t("Edit", "編集")}
    title={t(`Edit ${account.name}`, `${account.name}を編集`)}
    schema={editSchema}
    record={account}
    send={(values, { seen }) =>
      call(routes.change, {
        params: { id: seen.id },
        body: changesTo(seen, values),
      })
    }
    done={t("Saved", "保存しました")}
  >
    <StaffInputs />
    <PasswordInput
      source="password"
      label={t("New password", "新しいパスワード")}
      autoComplete="new-password"
      helperText={t(
        "Leave empty to keep it. Setting one signs them out.",
        "変更しない場合は空欄にします。設定すると本人はログアウトされます。",
      )}
    />
    <BooleanInput source="active" label={t("May sign in", "ログインを許可")} />
  </FormButton>
);

const StaffList = () => (
  <ListPage<StaffAccount>
    overline={t("Who may sign in", "ログインできる人")}
    title={t("Staff", "スタッフ")}
    empty={t("No staff yet.", "スタッフはまだいません。")}
    actions={
      <FormButton
        variant="contained"
        title={t("Add staff", "スタッフを追加")}
        schema={routes.create.body}
        record={{ role: "operator" }}
        send={(body) => call(routes.create, { body })}
        done={t("Account added", "アカウントを追加しました")}
      >
        <StaffInputs />
        <PasswordInput
          source="password"
          label={t("First password", "初期パスワード")}
          autoComplete="new-password"
        />
      </FormButton>
    }
    columns={[
      {
        label: t("Name", "名前"),
        render: ({ name, email }) => <Named name={name} detail={email} />,
      },
      { label: t("Role", "権限"), render: ({ role }) => ROLE_WORDS[role] },
      {
        label: t("State", "状態"),
        render: ({ active }) => (
          <Pill
            label={active ? t("Active", "有効") : t("Deactivated", "無効")}
            tone={active ? "good" : "secondary"}
          />
        ),
      },
      {
        label: t("Audit log", "操作履歴"),
        render: ({ id }) => (
          <Named
            name={t("Their changes", "この人の操作")}
            to={filteredPath("audit", { staffId: id })}
          />
        ),
      },
      {
        label: t("Actions", "操作"),
        align: "right",
        render: (account) => <EditButton account={account} />,
      },
    ]}
  />
);

export const staffPage: OfficePage = {
  name: "accounts",
  label: t("Staff", "スタッフ"),
  Main: StaffList,
  rows: routes.list,
  adminOnly: true,
};
