import { DEFAULT_EMERGENCY_NUMBER } from "@gym/contract/platform/chainProfile";
import { useNavigation } from "@react-navigation/native";
import { useConfigQuery } from "@/api/configService";
import {
  Button,
  Card,
  Screen,
  SettingsGroup,
  Stack,
  Text,
  ValueRow,
} from "@/components";
import { dial } from "@/device/dial";
import { useI18n } from "@/i18n";
import { CallChain } from "./CallChain";
import { useGymAtHand } from "./useGymAtHand";
import { WriteToChain } from "./WriteToChain";

function EmergencyCard() {
  const { t } = useI18n();
  const { gym, isInside } = useGymAtHand();
  const number =
    useConfigQuery().data?.emergencyNumber ?? DEFAULT_EMERGENCY_NUMBER;
  return (
    <Card>
      {gym && (
        <Stack gap="xxs">
          <Text variant="overline">
            {t(isInside ? "help.youAreAt" : "help.homeGym")}
          </Text>
          <Text variant="section">{gym.name}</Text>
          <Text variant="metric" selectable>
            {gym.address || gym.area}
          </Text>
        </Stack>
      )}
      <Button
        variant="danger"
        icon="call"
        label={t("help.callEmergency", { number })}
        onPress={() => dial(number)}
      />
      <Text variant="caption">{t("help.noEmergencyService", { number })}</Text>
    </Card>
  );
}

export function HelpScreen() {
  const { t } = useI18n();
  const navigation = useNavigation();
  return (
    <Screen title={t("help.title")}>
      <EmergencyCard />
      <SettingsGroup
        title={t("help.tellStaff")}
        footnote={t("help.neverShutIn")}
      >
        {(["door", "emergency"] as const).map((kind) => (
          <ValueRow
            key={kind}
            label={t(`help.kinds.${kind}`)}
            onPress={() => navigation.navigate("Report", { kind })}
          />
        ))}
        <ValueRow
          label={t("help.somethingElse")}
          onPress={() => navigation.navigate("Report")}
        />
      </SettingsGroup>
      <SettingsGroup>
        <ValueRow
          icon="book-outline"
          label={t("chain.guide.title")}
          onPress={() => navigation.navigate("Guide")}
        />
      </SettingsGroup>
      <CallChain />
      <WriteToChain />
    </Screen>
  );
}
