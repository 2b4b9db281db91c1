import { overviewRoutes } from "@gym/contract/office/overview";
import type { Language } from "@gym/contract/platform/language";
import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { useState } from "react";
import { AutocompleteInput, DateInput, TextInput } from "react-admin";
import { call } from "../api/client";
import { t } from "../language/text";

export const LANGUAGE_LABEL = t("Message language", "通知の言語");
export const LANGUAGE_WORDS: Record<Language, string> = {
  en: t("English", "英語"),
  ja: t("Japanese", "日本語"),
};

interface Gym {
  id: string;
  name: string;
}

/** Searches the server, since a chain may have thousands of gyms. The chosen one stays among the choices. */
function HomeGymInput({ current }: { current?: Gym }) {
  const [q, setQ] = useState("");
  const [chosen, setChosen] = useState(current);
  const { data } = useQuery({
    queryKey: ["home gyms", q],
    queryFn: () => call(overviewRoutes.gyms, { query: { q } }),
    placeholderData: keepPreviousData,
  });
  const others = data?.items.filter(({ id }) => id !== chosen?.id) ?? [];
  return (
    <AutocompleteInput
      source="homeLocationId"
      label={t("Home gym", "ホーム店舗")}
      choices={[...others, ...(chosen ? [chosen] : [])]}
      setFilter={setQ}
      filterOptions={(choices) => choices}
      onChange={(_, gym) => setChosen((gym as Gym) || undefined)}
    />
  );
}

export const MemberInputs = ({ homeGym }: { homeGym?: Gym }) => (
  <>
    <TextInput source="name" label={t("Name", "氏名")} />
    <DateInput source="birthDate" label={t("Date of birth", "生年月日")} />
    <TextInput source="email" label={t("E-mail", "メールアドレス")} />
    <TextInput source="phone" label={t("Mobile number", "携帯電話番号")} />
    <HomeGymInput current={homeGym} />
  </>
);
