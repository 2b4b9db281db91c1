import { useEffect } from "react";
import { locationService } from "@/api/locationService";
import { useAppDispatch } from "@/store/store";

/** Fetches the list unless one is saved, so that the Gyms tab first opens with it, offline too. */
export function FirstGymList() {
  const dispatch = useAppDispatch();
  useEffect(() => {
    void dispatch(
      locationService.endpoints.gyms.initiate(
        { query: {} },
        { subscribe: false, forceRefetch: false },
      ),
    );
  }, [dispatch]);
  return null;
}
