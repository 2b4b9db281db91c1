import type { Subject } from "@gym/contract/platform/changes";
import { useEffect } from "react";
import { useDispatch } from "react-redux";
import { api } from "@/api/api";
import { watchSubjects } from "@/api/live";
import { useOnScreen } from "./useOnScreen";

/** While the screen is in view, reads the answers with this tag again whenever the server says that a subject has changed. */
export function useLiveData(tag: string, subjects: Subject[]) {
  const dispatch = useDispatch();
  const watched = useOnScreen() ? subjects.join(",") : "";
  useEffect(() => {
    if (!watched) return;
    return watchSubjects(watched.split(",") as Subject[], () =>
      dispatch(api.util.invalidateTags([tag])),
    );
  }, [dispatch, tag, watched]);
}
