import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

/** Who is signed in. Their tokens are in `api/credentials`, never in the store. */
export const sessionSlice = createSlice({
  name: "session",
  initialState: { memberId: null as string | null },
  reducers: {
    memberChanged: (_state, { payload }: PayloadAction<string | null>) => ({
      memberId: payload,
    }),
  },
});

export const { memberChanged } = sessionSlice.actions;
