import { useNavigation } from "@react-navigation/native";
import { Button } from "@/components";
import { useI18n } from "@/i18n";
import { useGymAtHand } from "./useGymAtHand";

export function HelpButton() {
  const { t } = useI18n();
  const navigation = useNavigation();
  // Read now, so that the address is saved on the phone if the signal goes.
  useGymAtHand();
  return (
    <Button
      variant="text"
      icon="help-buoy-outline"
      label={t("help.open")}
      onPress={() => navigation.navigate("Help")}
    />
  );
}
