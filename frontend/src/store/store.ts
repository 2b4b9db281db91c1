import { combineSlices, configureStore } from "@reduxjs/toolkit";
import { useDispatch, useSelector } from "react-redux";
import { api } from "@/api/api";
import { keepUnshownAnswers } from "@/api/keepUnshownAnswers";
import { savedSlice } from "./savedSlice";
import { sessionSlice } from "./sessionSlice";

const rootReducer = combineSlices(api, sessionSlice, savedSlice);

export const store = configureStore({
  reducer: rootReducer,
  // Both checks walk the whole cache on every action, which stalls a development build.
  middleware: (defaults) =>
    defaults({ immutableCheck: false, serializableCheck: false }).concat(
      keepUnshownAnswers,
      api.middleware,
    ),
  enhancers: (defaults) => defaults({ autoBatch: { type: "tick" } }),
});

export type RootState = ReturnType<typeof store.getState>;

export const useAppDispatch = useDispatch.withTypes<typeof store.dispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();
