import { TextInput } from "react-admin";
import { Fields } from "../components/Page";

/** Members read the catalogue in either language, so each text is given in both. */
export const BothLanguages = ({
  source,
  label,
  ...input
}: {
  source: string;
  label: string;
  multiline?: boolean;
  helperText?: string;
}) => (
  <Fields least={220}>
    <TextInput
      {...input}
      source={`${source}.en`}
      label={`${label} in English`}
    />
    <TextInput
      {...input}
      source={`${source}.ja`}
      label={`${label} in Japanese`}
      slotProps={{ htmlInput: { lang: "ja" } }}
    />
  </Fields>
);
