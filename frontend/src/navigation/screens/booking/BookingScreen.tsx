import {
  useNavigation,
  type StaticScreenProps,
} from "@react-navigation/native";
import { useCallback } from "react";
import {
  Banner,
  EmptyBox,
  IconButton,
  QueryView,
  Screen,
  Text,
} from "@/components";
import { useI18n } from "@/i18n";
import { MembershipNotice } from "../members/membership/MembershipNotice";
import { ChooseGym } from "./components/ChooseGym";
import { KindChips } from "./components/KindChips";
import { SlotFooter } from "./components/SlotFooter";
import { SlotPicker } from "./components/SlotPicker";
import { SlotSheet } from "./components/SlotSheet";
import { useBookingFlow } from "./useBookingFlow";
import { useGymOrHome } from "./useGymOrHome";
import { useSlotChoice, type SlotChoice } from "./useSlotChoice";
import { useSlotWords } from "./useSlotWords";

type Params =
  (SlotChoice & { locationId?: string; moveId?: string }) | undefined;

export function BookingScreen({ route }: StaticScreenProps<Params>) {
  const { t } = useI18n();
  const words = useSlotWords();
  const navigation = useNavigation();
  const { locationId, moveId, ...wanted } = route.params ?? {};
  const { query, gym, isUnknown } = useGymOrHome(locationId);
  const flow = useBookingFlow(moveId);
  const choice = useSlotChoice(gym, wanted, flow);
  const { type, slot } = choice;
  const { moving } = flow;

  const choose = useCallback(
    (changes: SlotChoice) => navigation.setParams(changes as never),
    [navigation],
  );
  const findElsewhere = () =>
    navigation.navigate("FindSlot", { type, locationId: gym?.id, moveId });

  function content() {
    if (!type)
      return (
        <EmptyBox
          message={t("booking.noBooths")}
          action={{ label: t("booking.find.title"), onPress: findElsewhere }}
        />
      );
    return (
      <>
        {moving ? (
          <Banner
            icon="swap-horizontal"
            title={words.kind(type)}
            message={t("booking.moving", {
              when: words.when(moving),
              gym: moving.locationName,
            })}
          />
        ) : (
          <>
            <KindChips
              kinds={choice.kinds}
              value={type}
              onChange={(kind) => choose({ type: kind, startAt: undefined })}
            />
            <Text variant="caption">{`${t(`booking.notes.${type}`)} ${words.bring(type)}`}</Text>
          </>
        )}
        <SlotPicker choice={choice} flow={flow} onChoose={choose} />
      </>
    );
  }

  return (
    <Screen
      bar={
        <Text variant="row" numberOfLines={2} maxFontSizeMultiplier={1.2}>
          {gym?.name}
        </Text>
      }
      title={t(moving ? "booking.moveTitle" : "booking.title")}
      actions={
        <>
          <IconButton
            icon="search"
            label={t("booking.find.title")}
            onPress={findElsewhere}
          />
          {flow.isMember && (
            <IconButton
              icon="list"
              label={t("booking.mine.title")}
              onPress={() => flow.showBookings()}
            />
          )}
        </>
      }
      footer={
        slot && (
          <SlotFooter
            slot={slot}
            flow={flow}
            onAct={() => choose({ date: slot.date, startAt: slot.startAt })}
          />
        )
      }
    >
      <MembershipNotice />
      {isUnknown ? (
        <ChooseGym message={t("booking.noGym")} />
      ) : (
        <QueryView compact query={query}>
          {content}
        </QueryView>
      )}
      <SlotSheet flow={flow} />
    </Screen>
  );
}
