import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const clockSlice = createSlice({
  name: 'clock',
  initialState: { now: 0 },
  reducers: {
    setTime(state, action: PayloadAction<number>) {
      state.now = action.payload;
    },
  },
  selectors: { selectNow: (state) => state.now },
});
