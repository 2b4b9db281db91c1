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
import { choicesOf, inWords } from "../words";

const editSchema = routes.change.body.required({ name: true, email: true });

const StaffInputs = () => (
  <>
    <TextInput source="name" label="Name" />
    <TextInput source="email" label="E-mail" type="email" autoComplete="off" />
    <RadioButtonGroupInput
      source="role"
      label="Role"
      choices={choicesOf(STAFF_ROLES, inWords)}
      helperText="Only admins refund payments, manage staff and read the audit log."
    />
  </>
);

const EditButton = ({ account }: { account: StaffAccount }) => (
  <FormButton
    label="Edit"
    title={`Edit ${account.name}`}
    schema={editSchema}
    record={account}
    send={(values, { seen }) =>
      call(routes.change, {
        params: { id: seen.id },
        body: changesTo(seen, values),
      })
    }
    done="Saved"
  >
    <StaffInputs />
    <PasswordInput
      source="password"
      label="New password"
      autoComplete="new-password"
      helperText="Leave empty to keep it. Setting one signs them out."
    />
    <BooleanInput source="active" label="May sign in" />
  </FormButton>
);

export const StaffList = () => (
  <ListPage<StaffAccount>
    overline="Who may sign in"
    title="Staff"
    empty="No staff yet."
    actions={
      <FormButton
        variant="contained"
        title="Add staff"
        schema={routes.create.body}
        record={{ role: "operator" }}
        send={(body) => call(routes.create, { body })}
        done="Account added"
      >
        <StaffInputs />
        <PasswordInput
          source="password"
          label="First password"
          autoComplete="new-password"
        />
      </FormButton>
    }
    columns={[
      {
        label: "Name",
        render: ({ name, email }) => <Named name={name} detail={email} />,
      },
      { label: "Role", render: ({ role }) => inWords(role) },
      {
        label: "State",
        render: ({ active }) => (
          <Pill
            label={active ? "Active" : "Deactivated"}
            tone={active ? "good" : "secondary"}
          />
        ),
      },
      {
        label: "Audit log",
        render: ({ id }) => (
          <Named
            name="Their changes"
            to={filteredPath("audit", { staffId: id })}
          />
        ),
      },
      {
        label: "Actions",
        align: "right",
        render: (account) => <EditButton account={account} />,
      },
    ]}
  />
);
