import { BOOKABLE_TYPES, type BookableType } from "@gym/contract/gyms/location";
import { StyleSheet, View, type ScrollView } from "react-native";
import { useRef, useState } from "react";
import { Chip, ChipRow, EmptyBox, SearchField, Segmented } from "@/components";
import { useDebounced } from "@/hooks/useDebounced";
import { useI18n } from "@/i18n";
import { size } from "@/theme";
import { GymList } from "./GymList";
import { GymMapView } from "./map/GymMapView";
import { isFiltered } from "./useGymResults";

const VIEWS = ["list", "map"] as const;

export function GymSearchScreen() {
  const { t } = useI18n();
  const [view, setView] = useState<(typeof VIEWS)[number]>("list");
  const [typed, setTyped] = useState("");
  const [facility, setFacility] = useState<BookableType>();
  const [openNow, setOpenNow] = useState<true>();
  const filters = {
    q: useDebounced(typed.trim()) || undefined,
    facility,
    openNow,
  };

  // The chosen facility moves to the front, so that no filter in force is out of sight.
  const chips = useRef<ScrollView>(null);
  const chosenFirst = [...new Set([facility ?? [], BOOKABLE_TYPES].flat())];

  function choose(type: BookableType) {
    setFacility(type === facility ? undefined : type);
    chips.current?.scrollTo({ x: 0, animated: false });
  }
  function clearChips() {
    setFacility(undefined);
    setOpenNow(undefined);
  }
  function clearAll() {
    clearChips();
    setTyped("");
  }

  const viewChoice = (
    <View style={styles.viewChoice}>
      <Segmented
        label={t("gyms.view.label")}
        options={VIEWS.map((value) => ({
          value,
          label: t(`gyms.view.${value}`),
        }))}
        value={view}
        onChange={setView}
      />
    </View>
  );
  const controls = (
    <>
      <SearchField
        label={t("gyms.search")}
        value={typed}
        onChangeText={setTyped}
      />
      <ChipRow ref={chips} label={t("gyms.filters")}>
        <Chip
          label={t("common.all")}
          selected={!facility && !openNow}
          onPress={clearChips}
        />
        <Chip
          label={t("gyms.open.now")}
          selected={Boolean(openNow)}
          onPress={() => setOpenNow(openNow ? undefined : true)}
        />
        {chosenFirst.map((type) => (
          <Chip
            key={type}
            label={t(`common.facility.${type}`)}
            selected={type === facility}
            onPress={() => choose(type)}
          />
        ))}
      </ChipRow>
    </>
  );
  const noMatch = isFiltered(filters) ? (
    <EmptyBox
      message={t("gyms.noMatch")}
      action={{ label: t("gyms.showAll"), onPress: clearAll }}
    />
  ) : (
    <EmptyBox message={t("gyms.none")} />
  );

  const Results = view === "list" ? GymList : GymMapView;
  const frame = { title: t("common.tabs.gyms"), actions: viewChoice };
  return <Results {...{ frame, controls, filters, noMatch }} />;
}

const styles = StyleSheet.create({ viewChoice: { width: 3.5 * size.target } });
