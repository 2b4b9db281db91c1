import type { GymDetail } from "@gym/contract/door/search";
import { useChangeMeMutation } from "@/api/memberService";
import { Button, RetryBanner, showToast } from "@/components";
import { haptics } from "@/device/haptics";
import { useI18n } from "@/i18n";

export function HomeChoice({ gym }: { gym: GymDetail }) {
  const { t } = useI18n();
  const [change, { isLoading, error }] = useChangeMeMutation();

  async function setAsHome() {
    const { data } = await change({ body: { homeLocationId: gym.id } });
    if (!data) return;
    haptics.success();
    showToast(t("gyms.home.done", { name: gym.name }));
  }

  return (
    <>
      <Button
        small
        variant="outlined"
        icon="home-outline"
        label={t("gyms.home.set")}
        busy={isLoading}
        onPress={setAsHome}
      />
      <RetryBanner error={error} />
    </>
  );
}
