import {
  memberChangesSchema,
  type Member,
} from "@gym/contract/members/accounts/member";
import { useChangeMeMutation } from "@/api/memberService";
import { FormTextField } from "@/components";
import { useFormSubmit } from "@/hooks/useFormSubmit";
import { useGoBack } from "@/hooks/useGoBack";
import { useSchemaForm } from "@/hooks/useSchemaForm";
import { useI18n } from "@/i18n";
import { EditPage, WithMember } from "./components/EditPage";

const schema = memberChangesSchema.pick({ name: true });

function NameForm({ me }: { me: Member }) {
  const { t } = useI18n();
  const goBack = useGoBack();
  const [changeMe] = useChangeMeMutation();
  const form = useSchemaForm(schema, { name: me.name });
  const submission = useFormSubmit(form, (body) =>
    changeMe({ body }).unwrap().then(goBack),
  );
  return (
    <EditPage title={t("account.nameTitle")} submission={submission}>
      <FormTextField
        control={form.control}
        name="name"
        label={t("account.field.name")}
        autoComplete="name"
        autoCapitalize="words"
        maxLength={80}
        onSubmitEditing={submission.submit}
      />
    </EditPage>
  );
}

export const NameScreen = () => (
  <WithMember>{(me) => <NameForm me={me} />}</WithMember>
);
