import { TextInput } from "react-admin";
import { Fields } from "../components/Page";

interface Props {
  source: string;
  label: string;
  multiline?: boolean;
  helperText?: string;
}

// An emptied text stays "", which its schema may allow.
const asTyped = (text: string) => text;

/** Members read the catalogue in either language, so each text is given in both. */
export const BothLanguages = ({ source, label, ...input }: Props) => (
  <Fields least={220}>
    <TextInput
      {...input}
      source={`${source}.en`}
      label={`${label} in English`}
      defaultValue=""
      parse={asTyped}
    />
    <TextInput
      {...input}
      source={`${source}.ja`}
      label={`${label} in Japanese`}
      defaultValue=""
      parse={asTyped}
      slotProps={{ htmlInput: { lang: "ja" } }}
    />
  </Fields>
);
