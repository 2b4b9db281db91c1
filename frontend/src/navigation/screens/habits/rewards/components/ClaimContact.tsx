import { useNavigation } from "@react-navigation/native";
import { useConfigQuery } from "@/api/configService";
import { Button, Text } from "@/components";
import { useI18n } from "@/i18n";
import { CallChain } from "@/navigation/screens/door/help/CallChain";

/** How to reach the chain about a prize. A message to staff works even where it has given no number or address. */
export function ClaimContact({ onLeave }: { onLeave?: () => void }) {
  const { t } = useI18n();
  const navigation = useNavigation();
  const { helpPhone, helpEmail } = useConfigQuery().data ?? {};
  function write() {
    onLeave?.();
    navigation.navigate("Report", { kind: "other" });
  }
  return (
    <>
      <CallChain />
      {helpEmail ? (
        <Text align="center" selectable>
          {helpEmail}
        </Text>
      ) : null}
      {!helpPhone && !helpEmail && (
        <Button
          variant="outlined"
          label={t("rewards.result.write")}
          onPress={write}
        />
      )}
    </>
  );
}
