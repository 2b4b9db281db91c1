import { useState } from "react";
import {
  BottomSheet,
  ChoiceGroup,
  SettingsGroup,
  ValueRow,
} from "@/components";
import { useI18n } from "@/i18n";
import { languagePreference, themePreference } from "@/store/preferences";

interface PreferenceRowProps<Value> {
  label: string;
  values: readonly Value[];
  nameOf: (value: Value) => string;
  value: Value;
  onChange: (value: Value) => unknown;
}

function PreferenceRow<Value extends string>({
  label,
  values,
  nameOf,
  value,
  onChange,
}: PreferenceRowProps<Value>) {
  const [open, setOpen] = useState(false);
  const choose = (next: Value) => {
    setOpen(false);
    onChange(next);
  };
  return (
    <>
      <ValueRow
        label={label}
        value={nameOf(value)}
        onPress={() => setOpen(true)}
      />
      <BottomSheet visible={open} title={label} onClose={() => setOpen(false)}>
        <ChoiceGroup
          label={label}
          options={values.map((own) => ({ value: own, label: nameOf(own) }))}
          value={value}
          onChange={choose}
        />
      </BottomSheet>
    </>
  );
}

export function PreferencesGroup() {
  const { t } = useI18n();
  return (
    <SettingsGroup title={t("account.preferences")}>
      <PreferenceRow
        label={t("account.language.label")}
        values={["system", "en", "ja"] as const}
        nameOf={(value) => t(`account.language.${value}`)}
        value={languagePreference.useValue()}
        onChange={(value) => languagePreference.set(value)}
      />
      <PreferenceRow
        label={t("account.appearance.label")}
        values={["system", "light", "dark"] as const}
        nameOf={(value) => t(`account.appearance.${value}`)}
        value={themePreference.useValue()}
        onChange={(value) => themePreference.set(value)}
      />
    </SettingsGroup>
  );
}
