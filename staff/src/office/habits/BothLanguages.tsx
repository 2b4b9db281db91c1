import type { Wording } from "@gym/contract/platform/language";
import { OptionalTextInput } from "../components/OptionalTextInput";
import { Fields } from "../components/Page";
import { Named } from "../components/Table";
import { language, t } from "../language/text";

interface Props {
  source: string;
  label: string;
  multiline?: boolean;
  helperText?: string;
}

/** Members read the catalogue in either language, so each text is given in both. */
export const BothLanguages = ({ source, label, ...input }: Props) => (
  <Fields least={220}>
    <OptionalTextInput
      {...input}
      source={`${source}.en`}
      label={t(`${label} in English`, `${label}（英語）`)}
    />
    <OptionalTextInput
      {...input}
      source={`${source}.ja`}
      label={t(`${label} in Japanese`, `${label}（日本語）`)}
      slotProps={{ htmlInput: { lang: "ja" } }}
    />
  </Fields>
);

/** The reader's language over the other. */
export const NamedInBoth = ({ name }: { name: Wording }) => (
  <Named name={name[language]} detail={t(name.ja, name.en)} />
);
