import type { PropsWithChildren } from "react";
import { StyleSheet, type StyleProp, type ViewStyle } from "react-native";
import { radius, size, space, stroke, useTheme } from "@/theme";
import { InlineError } from "./InlineError";
import { Row, Stack } from "./Stack";
import { Text } from "./Text";

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
  /** For the whole field, such as `{ flex: 1 }` in a row. */
  containerStyle?: StyleProp<ViewStyle>;
}

/** The label, box and note that every kind of input shares. */
export function Field({
  label,
  hint,
  error,
  containerStyle,
  focused,
  noteId,
  children,
}: PropsWithChildren<FieldProps & { focused?: boolean; noteId?: string }>) {
  const { colors } = useTheme();
  const border = error
    ? colors.dangerText
    : focused
      ? colors.ink
      : colors.border;
  return (
    <Stack gap="xs" style={containerStyle}>
      <Text variant="label" color="secondary" aria-hidden>
        {label}
      </Text>
      <Row
        gap="none"
        style={[
          styles.box,
          { backgroundColor: colors.card, borderColor: border },
        ]}
      >
        {children}
      </Row>
      {error ? (
        <InlineError id={noteId} message={error} />
      ) : hint ? (
        <Text id={noteId} variant="caption">
          {hint}
        </Text>
      ) : null}
    </Stack>
  );
}

const styles = StyleSheet.create({
  box: {
    minHeight: size.field,
    borderRadius: radius.row,
    borderWidth: stroke.choice,
    paddingRight: space.xs,
  },
});
