import { useNavigation } from "@react-navigation/native";
import { EmptyBox } from "@/components";
import { useI18n } from "@/i18n";
import { useStage } from "@/store/session";

export function ChooseGym({ message }: { message: string }) {
  const { t } = useI18n();
  const navigation = useNavigation();
  const isMember = useStage() === "member";
  const onPress = () =>
    isMember
      ? navigation.navigate("Tabs", { screen: "Gyms" }, { pop: true })
      : navigation.navigate("BrowseGyms", undefined, { pop: true });
  return (
    <EmptyBox
      message={message}
      action={{ label: t("booking.chooseGym"), onPress }}
    />
  );
}
