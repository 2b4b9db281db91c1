import type { Presence, Visit } from "@gym/contract/door/entry/visit";
import { useEffect } from "react";
import { Icon, Row, Stack, Text } from "@/components";
import { useAnnouncement } from "@/components/InlineError";
import { haptics } from "@/device/haptics";
import { useI18n } from "@/i18n";
import { size } from "@/theme";

interface EntryHeadingProps {
  /** A scan made while this screen was open. */
  scan: Presence["lastScan"];
  visit: Visit | undefined;
}

export function EntryHeading({ scan, visit }: EntryHeadingProps) {
  const { t } = useI18n();
  const title = t(scan ? `entry.passed.${scan.direction}` : "entry.title");
  const scannedAt = scan?.at;
  useAnnouncement(scan ? title : undefined);
  useEffect(() => {
    if (scannedAt) haptics.success();
  }, [scannedAt]);

  return (
    <Stack gap="xs" align="center" aria-live="polite">
      <Row>
        {scan && (
          <Icon name="checkmark-circle" size={size.disc} color="goodText" />
        )}
        <Text variant="title" align="center" heading={1}>
          {title}
        </Text>
      </Row>
      <Text color="secondary" align="center">
        {visit
          ? t("entry.scanOut", { gym: visit.locationName })
          : t(scan ? "entry.checkedOut" : "entry.scanIn")}
      </Text>
    </Stack>
  );
}
