import { FACILITY_NAMES } from "@gym/contract/gyms/facilityNames";
import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { useConfigQuery } from "@/api/configService";
import {
  BrandMark,
  Button,
  Icon,
  Row,
  Screen,
  Stack,
  Text,
} from "@/components";
import { useOpenLink } from "@/hooks/useOpenLink";
import { useI18n } from "@/i18n";
import { radius, size, space, useTheme } from "@/theme";
import { detailsDraft } from "@/navigation/onboarding/draft";

function PromiseRow({ words }: { words: string }) {
  const { colors } = useTheme();
  return (
    <Row gap="md">
      <View style={[styles.tick, { backgroundColor: colors.ink }]}>
        <Icon name="checkmark" size={size.iconSmall} color="onInk" />
      </View>
      <Stack grow>
        <Text variant="input">{words}</Text>
      </Stack>
    </Row>
  );
}

export function WelcomeScreen() {
  const { t, format, language } = useI18n();
  const navigation = useNavigation();
  const openLink = useOpenLink();
  const { data: config } = useConfigQuery();
  const { name, email, phone } = detailsDraft.useValue();
  const booths = config?.boothTypes
    .map((type) => FACILITY_NAMES[language][type])
    .join(t("chain.listComma"));
  const begun = Boolean(name || email || phone);

  return (
    <Screen
      leave="none"
      footer={
        <>
          <Button
            label={t(begun ? "joining.welcome.resume" : "joining.welcome.join")}
            onPress={() => navigation.navigate("SignUp")}
          />
          <Row wrap justify="space-evenly" gap="none">
            <Button
              variant="text"
              label={t("joining.signIn.title")}
              onPress={() => navigation.navigate("SignIn")}
            />
            <Button
              variant="text"
              label={t("joining.welcome.browse")}
              onPress={() => openLink("/browse")}
            />
          </Row>
        </>
      }
    >
      <Stack align="center" justify="center" gap="lg" style={styles.hero}>
        <BrandMark size={size.hero + size.iconLarge} />
        <Text variant="overline" align="center">
          {config?.chainName ?? " "}
        </Text>
        <Text variant="headline" align="center" heading={1}>
          {t("joining.welcome.headline")}
        </Text>
      </Stack>
      <Stack gap="lg" style={styles.promises}>
        <PromiseRow words={t("joining.welcome.anyGym")} />
        <PromiseRow
          words={
            booths
              ? t("chain.booths", { list: booths })
              : t("chain.machinesOnly")
          }
        />
        <PromiseRow
          words={
            config
              ? t("joining.welcome.price", {
                  price: format.money(config.price, config.currency),
                })
              : t("joining.welcome.leave")
          }
        />
      </Stack>
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: { flexGrow: 1, paddingVertical: space.lg },
  promises: { paddingHorizontal: space.xs, paddingBottom: space.sm },
  tick: {
    width: size.badge,
    height: size.badge,
    borderRadius: radius.round,
    alignItems: "center",
    justifyContent: "center",
  },
});
