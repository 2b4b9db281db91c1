import { useId, useState, type ReactNode, type Ref } from "react";
import { StyleSheet, TextInput, type TextInputProps } from "react-native";
import { useI18n } from "@/i18n";
import {
  maxFontScale,
  size,
  space,
  textFace,
  useTheme,
  type TextVariant,
} from "@/theme";
import { Field, type FieldProps } from "./Field";
import { IconButton } from "./IconButton";
import { Text } from "./Text";

type InputProps = TextInputProps & {
  ref?: Ref<TextInput>;
  variant?: TextVariant;
};

/** A themed input with no box or label; give it an `aria-label`. */
export function BareInput({ variant = "input", style, ...rest }: InputProps) {
  const { colors } = useTheme();
  // A line height pushes a single line off centre on iOS.
  const { lineHeight: _, ...face } = textFace(variant);
  return (
    <TextInput
      placeholderTextColor={colors.secondary}
      cursorColor={colors.ink}
      maxFontSizeMultiplier={maxFontScale[variant]}
      {...rest}
      style={[face, styles.bare, { color: colors.ink }, style]}
    />
  );
}

export interface TextFieldProps extends FieldProps, InputProps {
  unit?: string;
  trailing?: ReactNode;
}

export function TextField({
  label,
  hint,
  error,
  containerStyle,
  unit,
  trailing,
  secureTextEntry,
  onFocus,
  onBlur,
  style,
  ...input
}: TextFieldProps) {
  const { t } = useI18n();
  const noteId = useId();
  const [focused, setFocused] = useState(false);
  const [revealed, setRevealed] = useState(false);

  return (
    <Field {...{ label, hint, error, containerStyle, focused, noteId }}>
      <BareInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        aria-describedby={error || hint ? noteId : undefined}
        secureTextEntry={secureTextEntry && !revealed}
        {...(secureTextEntry && { autoCapitalize: "none", autoCorrect: false })}
        {...input}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, input.multiline && styles.multiline, style]}
      />
      {unit ? (
        <Text color="secondary" style={styles.unit}>
          {unit}
        </Text>
      ) : null}
      {secureTextEntry && (
        <IconButton
          variant="plain"
          icon={revealed ? "eye-off-outline" : "eye-outline"}
          label={t(revealed ? "common.hidePassword" : "common.showPassword")}
          onPress={() => setRevealed(!revealed)}
        />
      )}
      {trailing}
    </Field>
  );
}

const styles = StyleSheet.create({
  bare: { minWidth: 0, minHeight: size.target },
  // The box shows focus in place of the browser's outline.
  input: {
    flex: 1,
    alignSelf: "stretch",
    padding: space.md,
    paddingLeft: space.lg,
    outlineWidth: 0,
    outlineStyle: "solid",
  },
  multiline: { minHeight: size.hero, textAlignVertical: "top" },
  unit: { flexShrink: 0, paddingRight: space.md },
});
