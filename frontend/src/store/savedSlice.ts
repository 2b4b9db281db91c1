import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

type Values = Record<string, unknown>;

/** The memory's copy of every `savedValue`, by its storage key. */
export const savedSlice = createSlice({
  name: "saved",
  initialState: {} as Values,
  reducers: {
    valuesLoaded: (_state, { payload }: PayloadAction<Values>) => payload,
    valueSet(
      state,
      { payload }: PayloadAction<{ key: string; value: unknown }>,
    ) {
      state[payload.key] = payload.value;
    },
    valuesRemoved(state, { payload }: PayloadAction<string[]>) {
      for (const key of payload) delete state[key];
    },
  },
});

export const { valuesLoaded, valueSet, valuesRemoved } = savedSlice.actions;
