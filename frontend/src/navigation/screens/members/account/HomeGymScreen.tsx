import { useState } from "react";
import { useChangeMeMutation, useMeQuery } from "@/api/memberService";
import { useGoBack } from "@/hooks/useGoBack";
import { useI18n } from "@/i18n";
import { GymPicker } from "@/navigation/onboarding/GymPicker";
import { EditPage } from "./components/EditPage";

export function HomeGymScreen() {
  const { t } = useI18n();
  const goBack = useGoBack();
  const { data: me } = useMeQuery();
  const [picked, setPicked] = useState<string>();
  const [changeMe, { isLoading: busy, error }] = useChangeMeMutation();

  async function save() {
    const result = await changeMe({ body: { homeLocationId: picked } });
    if (!result.error) goBack();
  }

  return (
    <EditPage
      title={t("account.homeGym")}
      subtitle={t("joining.gym.subtitle")}
      action={{ disabled: !picked }}
      submission={{ submit: () => void save(), busy, error }}
    >
      <GymPicker
        value={picked ?? me?.homeLocationId ?? null}
        onChange={setPicked}
      />
    </EditPage>
  );
}
