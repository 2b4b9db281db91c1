import type { BodyMetric } from "@gym/contract/habits/body/bodyMetric";
import type { StepDay } from "@gym/contract/habits/body/steps";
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

type Edited = { reading?: BodyMetric; day?: StepDay };

export function BodyPanel() {
  const { t } = useI18n();
  const navigation = useNavigation();
  const today = useToday();
  const paired = pairedDevices.useValue();
  const [measure, setMeasure] = useState<Measure>("weight");
  const [sheet, setSheet] = useState<"reading" | "steps">();
  const [edited, setEdited] = useState<Edited>({});
  // A new entry keeps what was typed until a save or midnight. A stored one is shown as it is stored each time.
  const [restarts, setRestarts] = useState(0);
  const formKey = `${restarts}/${today}`;

  function open(kind: typeof sheet, stored: Edited = {}) {
    if (Object.keys({ ...edited, ...stored }).length > 0)
      setRestarts(restarts + 1);
    setEdited(stored);
    setSheet(kind);
  }
  function finish(shown: Measure) {
    setSheet(undefined);
    setRestarts(restarts + 1);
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
        onPress={() => open("reading")}
      />
      <StepAccess onEnter={() => open("steps")} />
      <Trends
        today={today}
        measure={measure}
        onMeasure={setMeasure}
        onEdit={(reading) => open("reading", { reading })}
        onEditSteps={(day) => open("steps", { day })}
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
          key={`reading/${formKey}`}
          visible={sheet === "reading"}
          today={today}
          reading={edited.reading}
          onClose={() => setSheet(undefined)}
          onDone={() => finish(measure === "steps" ? "weight" : measure)}
        />
        <StepsSheet
          key={`steps/${formKey}`}
          visible={sheet === "steps"}
          today={today}
          day={edited.day}
          onClose={() => setSheet(undefined)}
          onDone={() => finish("steps")}
        />
      </OnceWanted>
    </>
  );
}
