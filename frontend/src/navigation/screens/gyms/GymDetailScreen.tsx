import type { GymDetail } from "@gym/contract/door/search";
import type { StaticScreenProps } from "@react-navigation/native";
import { refreshShownData } from "@/api/connection";
import {
  Card,
  LiveCrowd,
  Notice,
  Pill,
  QueryView,
  Row,
  Screen,
  SectionHeader,
  Text,
} from "@/components";
import { useLiveCrowding } from "@/hooks/useLiveCrowding";
import { usePosition } from "@/hooks/usePosition";
import { useI18n } from "@/i18n";
import { useStage } from "@/store/session";
import { FacilityList } from "../booking/FacilityList";
import { Announcements } from "./detail/Announcements";
import { FindingIt } from "./detail/FindingIt";
import { HomeChoice } from "./detail/HomeChoice";
import { OpeningHours } from "./detail/OpeningHours";
import { QuieterGym } from "./detail/QuieterGym";
import { WhenToGo } from "./detail/WhenToGo";
import { distanceTo } from "./distanceTo";
import { closedState, distanceText, openStateText } from "./gymWording";
import { useHomeGymId } from "./useHomeGym";
import { useLiveGym } from "./useLiveGym";

function Facts({
  gym,
  now,
  isHome,
}: {
  gym: GymDetail;
  now: number;
  isHome: boolean;
}) {
  const words = useI18n();
  const km = distanceTo(gym, usePosition().position);
  const openState = openStateText(gym, now, words);
  return (
    <Row wrap>
      {isHome && (
        <Pill icon="home" tone="ink" label={words.t("gyms.home.label")} />
      )}
      {openState && (
        <Pill
          icon="time-outline"
          label={openState}
          tone={gym.openNow ? "neutral" : "danger"}
        />
      )}
      {km !== null && (
        <Pill icon="navigate-outline" label={distanceText(km, words)} />
      )}
      {gym.simulated && (
        <Pill icon="flask-outline" label={words.t("gyms.simulated")} />
      )}
    </Row>
  );
}

function RightNow({ gym, now }: { gym: GymDetail; now: number }) {
  const words = useI18n();
  const occupancy = useLiveCrowding([gym.id])(gym.id, gym.occupancy);
  const { closed, opens } = closedState(gym, now, words);
  return (
    <>
      <Card>
        <Text variant="overline" heading={2}>
          {words.t("gyms.rightNow")}
        </Text>
        <LiveCrowd {...{ occupancy, closed, opens }} />
      </Card>
      <QuieterGym
        id={gym.id}
        open={!closed}
        level={occupancy?.level}
        now={now}
      />
    </>
  );
}

export function GymDetailScreen({ route }: StaticScreenProps<{ id: string }>) {
  const { t } = useI18n();
  const { query, now } = useLiveGym(route.params.id);
  const shown = query.currentData;
  const signedIn = useStage() !== "guest";
  const isHome = useHomeGymId() === route.params.id;

  return (
    <Screen
      overline={shown?.area}
      title={shown?.name}
      keepTitle
      onRefresh={refreshShownData}
    >
      <QueryView query={query}>
        {(gym) =>
          gym.retired ? (
            <Notice
              icon="storefront-outline"
              title={t("chain.gym.retired")}
              message={t("chain.gym.retiredDetail")}
            />
          ) : (
            <>
              <Facts {...{ gym, now, isHome }} />
              <Announcements gymId={gym.id} />
              <RightNow gym={gym} now={now} />
              {signedIn && !isHome && <HomeChoice gym={gym} />}
              <SectionHeader title={t("booking.facilities")} />
              <FacilityList gym={gym} />
              <WhenToGo gym={gym} now={now} />
              <FindingIt gym={gym} title={t("chain.gym.findingIt")} />
              <OpeningHours gym={gym} now={now} />
            </>
          )
        }
      </QueryView>
    </Screen>
  );
}
