import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";
import { Card, Icon, Row, Text } from "@/components";
import { useI18n } from "@/i18n";
import { size, space } from "@/theme";

export function BookingShortcuts() {
  const { t } = useI18n();
  const navigation = useNavigation();
  const shortcuts = [
    {
      icon: "flash",
      label: t("gyms.findSlot"),
      open: () => navigation.navigate("FindSlot", {}),
    },
    {
      icon: "calendar",
      label: t("gyms.myBookings"),
      open: () => navigation.navigate("MyBookings"),
    },
  ] as const;
  return (
    <Row wrap>
      {shortcuts.map(({ icon, label, open }) => (
        <Card
          key={icon}
          shape="row"
          aria-label={label}
          onPress={open}
          style={styles.shortcut}
        >
          <Icon name={icon} size={size.iconSmall} />
          <Text variant="strong">{label}</Text>
        </Card>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  shortcut: {
    flexGrow: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.sm,
    minHeight: size.target,
    padding: space.sm,
  },
});
