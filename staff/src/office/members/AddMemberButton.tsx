import { rosterRoutes } from "@gym/contract/office/roster";
import { LANGUAGES } from "@gym/contract/platform/language";
import { SelectInput } from "react-admin";
import { useNavigate } from "react-router-dom";
import { call } from "../api/client";
import { FormButton } from "../components/FormButton";
import { memberPath } from "../components/Table";
import { language, t } from "../language/text";
import { choicesOf } from "../words";
import { LANGUAGE_LABEL, LANGUAGE_WORDS, MemberInputs } from "./MemberInputs";

export function AddMemberButton() {
  const navigate = useNavigate();
  return (
    <FormButton
      variant="contained"
      title={t("Add a member", "会員を追加")}
      intro={t(
        "They are invited to set up their sign-in, and then pay in the app, unless you make the membership complimentary on their page.",
        "サインイン設定の案内が届きます。会員ページで無料会員にしない場合は、本人がアプリで支払います。",
      )}
      submitLabel={t("Add and invite", "追加して案内を送る")}
      schema={rosterRoutes.add.body}
      record={{ language }}
      send={(body) => call(rosterRoutes.add, { body })}
      done={t("Member added", "会員を追加しました")}
      onDone={({ id }) => navigate(memberPath(id))}
    >
      <MemberInputs />
      <SelectInput
        source="language"
        label={LANGUAGE_LABEL}
        choices={choicesOf(LANGUAGES, (code) => LANGUAGE_WORDS[code])}
        isRequired
      />
    </FormButton>
  );
}
