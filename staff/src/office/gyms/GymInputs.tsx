import { NumberInput, TextInput } from "react-admin";
import { Fields } from "../components/Page";

const ZONE_LIST = "time-zones";

export const GymInputs = ({ codeHint }: { codeHint: string }) => (
  <>
    <TextInput source="name" label="Name" />
    <Fields>
      <TextInput source="area" label="Area" />
      <TextInput source="code" label="Code" helperText={codeHint} />
    </Fields>
    <Fields>
      <NumberInput source="lat" label="Latitude" step="any" />
      <NumberInput source="lng" label="Longitude" step="any" />
    </Fields>
    <Fields>
      <TextInput
        source="timeZone"
        label="Time zone"
        slotProps={{ htmlInput: { list: ZONE_LIST } }}
      />
      <NumberInput
        source="capacity"
        label="Capacity"
        helperText="Crowding is a share of this."
      />
    </Fields>
    <datalist id={ZONE_LIST}>
      {Intl.supportedValuesOf("timeZone").map((zone) => (
        <option key={zone} value={zone} />
      ))}
    </datalist>
  </>
);
