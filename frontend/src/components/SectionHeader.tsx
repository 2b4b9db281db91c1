import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { space } from "@/theme";
import { Row } from "./Stack";
import { Text } from "./Text";

interface SectionHeaderProps {
  title: string;
  count?: number | string;
  trailing?: ReactNode;
}

export function SectionHeader({ title, count, trailing }: SectionHeaderProps) {
  return (
    <Row wrap justify="space-between" style={styles.header}>
      <Text variant="overline" heading={2}>
        {title}
      </Text>
      {count !== undefined && (
        <Text variant="overline" tabular>
          {count}
        </Text>
      )}
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({ header: { marginTop: space.md } });
