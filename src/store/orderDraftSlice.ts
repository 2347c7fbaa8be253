import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { OrderDraft } from '../domain/orderDraft/draft';

/** `unchanged`: nothing to store yet. `submitted`: the draft has become an order. */
type DraftStatus = 'unchanged' | 'stored' | 'store_failed' | 'submitted';

interface OrderDraftState {
  draft: OrderDraft | null;
  status: DraftStatus;
}

const initialState: OrderDraftState = { draft: null, status: 'unchanged' };

/** The new order being entered. An edit of a stored order never touches it. */
export const orderDraftSlice = createSlice({
  name: 'orderDraft',
  initialState,
  reducers: {
    openDraft: (_state, action: PayloadAction<OrderDraftState>) => action.payload,
    setDraft(state, action: PayloadAction<OrderDraft>) {
      state.draft = action.payload;
    },
    setStatus(state, action: PayloadAction<DraftStatus>) {
      if (state.status !== 'submitted') state.status = action.payload;
    },
  },
  selectors: { selectDraft: (state) => state.draft, selectStatus: (state) => state.status },
});
