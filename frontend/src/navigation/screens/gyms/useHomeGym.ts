import { skipToken } from "@reduxjs/toolkit/query";
import { useGymQuery } from "@/api/locationService";
import { useMeQuery } from "@/api/memberService";
import { useStage } from "@/store/session";

export function useHomeGymId(): string | undefined {
  const { currentData: me } = useMeQuery(undefined, {
    skip: useStage() === "guest",
  });
  return me?.homeLocationId ?? undefined;
}

export function useHomeGym() {
  const id = useHomeGymId();
  return { id, query: useGymQuery(id ? { params: { id } } : skipToken) };
}
