import {
  LONGEST_REPORT_NOTE,
  REPORT_KINDS,
  type NewReport,
} from "@gym/contract/door/reports";
import { FACILITY_NAMES } from "@gym/contract/gyms/facilityNames";
import type { Facility } from "@gym/contract/gyms/location";
import {
  useNavigation,
  type StaticScreenProps,
} from "@react-navigation/native";
import { useState } from "react";
import { useSendReportMutation } from "@/api/reportService";
import {
  Button,
  Chip,
  ChoiceGroup,
  Notice,
  RetryBanner,
  Row,
  Screen,
  SectionHeader,
  SettingsGroup,
  TextField,
  ValueRow,
} from "@/components";
import { useGoBack } from "@/hooks/useGoBack";
import { useI18n } from "@/i18n";
import { GymPicker } from "@/navigation/onboarding/GymPicker";
import { CallChain } from "./CallChain";
import { useGymAtHand } from "./useGymAtHand";

type Choices = Partial<Omit<NewReport, "note">>;

interface FacilityChipsProps {
  facilities: Facility[];
  chosen?: Facility;
  onChange(id?: string): void;
}

function FacilityChips({ facilities, chosen, onChange }: FacilityChipsProps) {
  const { t, language } = useI18n();
  const nameOf = ({ type, name }: Facility) =>
    type === "machines" && name === FACILITY_NAMES.en.machines
      ? FACILITY_NAMES[language].machines
      : `${FACILITY_NAMES[language][type]} · ${name}`;
  return (
    <>
      <SectionHeader title={t("help.report.which")} />
      <Row wrap gap="sm">
        {facilities.map((facility) => (
          <Chip
            key={facility.id}
            label={nameOf(facility)}
            selected={facility === chosen}
            onPress={() =>
              onChange(facility === chosen ? undefined : facility.id)
            }
          />
        ))}
      </Row>
    </>
  );
}

function Sent() {
  const { t } = useI18n();
  return (
    <Screen>
      <Notice
        icon="checkmark"
        title={t("help.report.sent")}
        message={t("help.report.sentDetail")}
        action={{ label: t("common.done"), onPress: useGoBack() }}
      >
        <CallChain />
      </Notice>
    </Screen>
  );
}

export function ReportScreen({
  route,
}: StaticScreenProps<Choices | undefined>) {
  const { t } = useI18n();
  const navigation = useNavigation();
  const choose = (choices: Choices) => navigation.setParams(choices as never);
  const { id: locationId, gym } = useGymAtHand(route.params?.locationId);
  const kind = REPORT_KINDS.find((known) => known === route.params?.kind);
  const [note, setNote] = useState("");
  const [isPickingGym, setPickingGym] = useState(false);
  const [sendReport, { isLoading, isSuccess, error }] = useSendReportMutation();
  if (isSuccess) return <Sent />;

  const facilities =
    kind === "broken" || kind === "occupied" ? (gym?.facilities ?? []) : [];
  const facility = facilities.find(({ id }) => id === route.params?.facilityId);
  const send = () => {
    if (locationId && kind)
      void sendReport({
        body: { locationId, kind, facilityId: facility?.id, note },
      });
  };
  return (
    <Screen
      title={t("help.tellStaff")}
      footer={
        <>
          <RetryBanner error={error} onRetry={send} />
          {error ? <CallChain /> : null}
          <Button
            label={t("help.report.send")}
            disabled={!locationId || !kind}
            busy={isLoading}
            onPress={send}
          />
        </>
      }
    >
      {isPickingGym || !locationId ? (
        <GymPicker
          value={locationId ?? null}
          onChange={(id) => {
            choose({ locationId: id });
            setPickingGym(false);
          }}
        />
      ) : (
        <SettingsGroup>
          <ValueRow
            label={t("help.report.gym")}
            value={gym?.name}
            onPress={() => setPickingGym(true)}
          />
        </SettingsGroup>
      )}
      <ChoiceGroup
        label={t("help.report.what")}
        options={REPORT_KINDS.map((value) => ({
          value,
          label: t(`help.kinds.${value}`),
        }))}
        value={kind}
        onChange={(value) => choose({ kind: value })}
      />
      {facilities.length > 0 && (
        <FacilityChips
          facilities={facilities}
          chosen={facility}
          onChange={(facilityId) => choose({ facilityId })}
        />
      )}
      <TextField
        multiline
        label={t("help.report.note")}
        maxLength={LONGEST_REPORT_NOTE}
        value={note}
        onChangeText={setNote}
      />
    </Screen>
  );
}
