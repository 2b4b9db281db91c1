import type { BodyMetric } from "@gym/contract/habits/body/bodyMetric";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { Button, OnceWanted, SettingsGroup, ValueRow } from "@/components";
import { useToday } from "@/hooks/useToday";
import { useI18n } from "@/i18n";
import { BodyTiles } from "./BodyTiles";
import { pairedDevices } from "./pairedDevices";
import { ReadingSheet } from "./ReadingSheet";
import { StepAccess } from "./StepAccess";
import { StepsSheet } from "./StepsSheet";
import type { Measure } from "./trend";
import { Trends } from "./Trends";

export function BodyPanel() {
  const { t } = useI18n();
  const navigation = useNavigation();
  const today = useToday();
  const paired = pairedDevices.useValue();
  const [measure, setMeasure] = useState<Measure>("weight");
  const [sheet, setSheet] = useState<"reading" | "steps">();
  const [edited, setEdited] = useState<BodyMetric>();
  // A form starts afresh after each save and each midnight, and otherwise keeps what was typed.
  const [saves, setSaves] = useState(0);
  const formKey = `${saves}/${today}`;

  function openReading(reading?: BodyMetric) {
    setEdited(reading);
    setSheet("reading");
  }
  function finish(shown: Measure) {
    setSheet(undefined);
    setSaves(saves + 1);
    setMeasure(shown);
  }
  const pairing = (device: unknown) =>
    t(device ? "body.devices.paired" : "body.devices.notPaired");

  return (
    <>
      <BodyTiles />
      <Button
        icon="add"
        label={t("body.reading.add")}
        onPress={() => openReading()}
      />
      <StepAccess onEnter={() => setSheet("steps")} />
      <Trends
        today={today}
        measure={measure}
        onMeasure={setMeasure}
        onEdit={openReading}
      />
      <SettingsGroup title={t("body.devices.title")}>
        <ValueRow
          icon="scale-outline"
          label={t("body.devices.scale")}
          detail={pairing(paired.scale)}
          onPress={() => navigation.navigate("Scale")}
        />
        <ValueRow
          icon="watch-outline"
          label={t("body.devices.watch")}
          detail={pairing(paired.watch)}
          onPress={() => navigation.navigate("Watch")}
        />
      </SettingsGroup>
      <OnceWanted wanted={sheet !== undefined}>
        <ReadingSheet
          key={`reading/${formKey}/${edited?.id}`}
          visible={sheet === "reading"}
          today={today}
          reading={edited}
          onClose={() => setSheet(undefined)}
          onDone={() => finish(measure === "steps" ? "weight" : measure)}
        />
        <StepsSheet
          key={`steps/${formKey}`}
          visible={sheet === "steps"}
          today={today}
          onClose={() => setSheet(undefined)}
          onDone={() => finish("steps")}
        />
      </OnceWanted>
    </>
  );
}
