import { NumberInput, TextInput } from "react-admin";
import { OptionalTextInput } from "../components/OptionalTextInput";
import { Fields } from "../components/Page";
import { t } from "../language/text";

const ZONE_LIST = "time-zones";

export const GymInputs = ({ codeHint }: { codeHint: string }) => (
  <>
    <TextInput source="name" label={t("Name", "名前")} />
    <Fields>
      <TextInput source="area" label={t("Area", "エリア")} />
      <TextInput
        source="code"
        label={t("Code", "店舗コード")}
        helperText={codeHint}
      />
    </Fields>
    <OptionalTextInput source="address" label={t("Address", "住所")} />
    <OptionalTextInput
      source="doorNote"
      label={t("How to find the door", "入口の案内")}
      helperText={t(
        "Anyone can read this, so leave out codes and keys.",
        "どなたでも閲覧できます。暗証番号などは書かないでください。",
      )}
      multiline
    />
    <Fields>
      <NumberInput source="lat" label={t("Latitude", "緯度")} step="any" />
      <NumberInput source="lng" label={t("Longitude", "経度")} step="any" />
    </Fields>
    <Fields>
      <TextInput
        source="timeZone"
        label={t("Time zone", "タイムゾーン")}
        slotProps={{ htmlInput: { list: ZONE_LIST } }}
      />
      <NumberInput
        source="capacity"
        label={t("Capacity", "定員")}
        helperText={t(
          "Crowding is a share of this.",
          "混雑状況は定員に対する割合で決まります。",
        )}
      />
    </Fields>
    <datalist id={ZONE_LIST}>
      {Intl.supportedValuesOf("timeZone").map((zone) => (
        <option key={zone} value={zone} />
      ))}
    </datalist>
  </>
);
