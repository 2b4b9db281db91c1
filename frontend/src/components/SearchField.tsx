import { useState } from "react";
import { StyleSheet } from "react-native";
import { useI18n } from "@/i18n";
import { radius, space, stroke, useTheme } from "@/theme";
import { Icon } from "./Icon";
import { IconButton } from "./IconButton";
import { Row } from "./Stack";
import { BareInput } from "./TextField";

interface SearchFieldProps {
  /** Its name, and its placeholder too. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  maxLength?: number;
}

export function SearchField({
  label,
  maxLength = 80,
  ...input
}: SearchFieldProps) {
  const { colors } = useTheme();
  const { t } = useI18n();
  const [focused, setFocused] = useState(false);
  return (
    <Row
      style={[
        styles.box,
        {
          backgroundColor: colors.card,
          borderColor: focused ? colors.ink : colors.hairline,
        },
      ]}
    >
      <Icon name="search" color="secondary" />
      <BareInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        returnKeyType="search"
        autoCorrect={false}
        autoCapitalize="none"
        maxLength={maxLength}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={styles.input}
        {...input}
      />
      {input.value !== "" && (
        <IconButton
          variant="plain"
          icon="close-circle"
          label={t("common.clear")}
          onPress={() => input.onChangeText("")}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  box: {
    paddingLeft: space.md,
    borderRadius: radius.row,
    borderWidth: stroke.thin,
  },
  input: { flex: 1, outlineWidth: 0, outlineStyle: "solid" },
});
