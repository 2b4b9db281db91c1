import type { Subject } from "@gym/contract/platform/changes";
import { useEffect, useEffectEvent } from "react";
import { useDispatch } from "react-redux";
import { api } from "@/api/api";
import { watchSubjects } from "@/api/live";
import { useOnScreen } from "./useOnScreen";

/** While the screen is in view, calls `onChange` whenever the server says that a subject has changed. */
export function useOnChange(subjects: Subject[], onChange: () => unknown) {
  const watched = useOnScreen() ? subjects.join(",") : "";
  const changed = useEffectEvent(onChange);
  useEffect(() => {
    if (!watched) return;
    return watchSubjects(watched.split(",") as Subject[], () => changed());
  }, [watched]);
}

/** Reads the answers with this tag again on each such change. */
export function useLiveData(tag: string, subjects: Subject[]) {
  const dispatch = useDispatch();
  useOnChange(subjects, () => dispatch(api.util.invalidateTags([tag])));
}
