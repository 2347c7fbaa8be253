import type { ThunkAction, UnknownAction } from '@reduxjs/toolkit';

import type { Reader } from '../db/database';
import { readSetting } from '../db/deviceSettings';
import { queryOrderDetail } from '../db/orderDetail';
import { clearDraft, storeDraft } from '../db/orderDraft';
import { findCustomerSummary } from '../db/orderSuggestions';
import { selectCustomer } from '../domain/orderDraft/customer';
import {
  createBlankDraft,
  ORDER_DRAFT_SETTING,
  resumeDraft,
  type DraftUpdate,
  type MoneyFormat,
  type OrderDraft,
} from '../domain/orderDraft/draft';
import { suggestDueTimeOnDay } from '../domain/orderDraft/dueTime';
import { createRepeatDraft } from '../domain/orderDraft/fromOrder';
import type { AppContext } from './appContext';
import type { RootState } from './createStore';
import { orderDraftSlice } from './orderDraftSlice';

type Thunk<Result> = ThunkAction<Result, RootState, AppContext, UnknownAction>;

/** What a new order starts from. */
export interface DraftOrigin {
  repeatOrderId?: string;
  customerId?: string;
  dayStart?: number;
}

export interface DraftOpening {
  /** The id of the unfinished draft that was resumed. */
  resumedOrderId: string | null;
  /** The draft for the requested origin, held back because it would replace the resumed one. */
  requestedDraft: OrderDraft | null;
}

const { openDraft, setDraft, setStatus } = orderDraftSlice.actions;
const { selectDraft, selectStatus } = orderDraftSlice.selectors;

/** Resumes the unfinished draft when there is one, and otherwise starts from `origin`. */
export function loadDraft(origin: DraftOrigin, format: MoneyFormat): Thunk<Promise<DraftOpening>> {
  return async (dispatch, getState, { database, services }) => {
    const now = services.clock.getTime();
    const blankDraft = createBlankDraft(services.idGenerator.createId(), now);
    const [storedDraft, requestedDraft] = await database.read(async (reader) => [
      await readSetting(reader, ORDER_DRAFT_SETTING),
      await createRequestedDraft(reader, blankDraft, origin, format, now),
    ]);
    // After a failed write, the draft in memory is newer than the stored one.
    const hasStoreFailed = selectStatus(getState()) === 'store_failed';
    const unfinishedDraft = hasStoreFailed ? selectDraft(getState()) : storedDraft;
    if (!unfinishedDraft) {
      dispatch(openDraft({ draft: requestedDraft ?? blankDraft, status: 'unchanged' }));
      return { resumedOrderId: null, requestedDraft: null };
    }

    const status = hasStoreFailed ? 'store_failed' : 'stored';
    dispatch(openDraft({ draft: resumeDraft(unfinishedDraft, now), status }));
    return { resumedOrderId: unfinishedDraft.orderId, requestedDraft: requestedDraft ?? null };
  };
}

/** Changes the draft at once and stores it in the background. The promise never rejects. */
export function changeDraft(update: DraftUpdate): Thunk<Promise<void>> {
  return async (dispatch, getState, { database }) => {
    const previousDraft = selectDraft(getState());
    if (!previousDraft) return;
    dispatch(setDraft(update(previousDraft)));
    const draft = selectDraft(getState());
    // Keystrokes that queue behind a slow write skip theirs, since the last one stores them all.
    const isLatest = (): boolean => selectDraft(getState()) === draft;
    try {
      await database.write(async (transaction) => {
        if (draft && isLatest()) await storeDraft(transaction, draft);
      });
      if (isLatest()) dispatch(setStatus('stored'));
    } catch {
      if (isLatest()) dispatch(setStatus('store_failed'));
    }
  };
}

/** Deletes the stored draft, and opens `nextDraft` or a blank one. */
export function discardDraft(nextDraft?: OrderDraft): Thunk<Promise<void>> {
  return async (dispatch, _getState, { database }) => {
    await database.write(clearDraft);
    dispatch(nextDraft ? openDraft({ draft: nextDraft, status: 'unchanged' }) : openBlankDraft());
  };
}

/** Opens a blank draft if the current one has become an order. `dayStart` presets its day. */
export function replaceSubmittedDraft(dayStart?: number): Thunk<void> {
  return (dispatch, getState) => {
    if (selectStatus(getState()) === 'submitted') dispatch(openBlankDraft(dayStart));
  };
}

function openBlankDraft(dayStart?: number): Thunk<void> {
  return (dispatch, _getState, { services }) => {
    const now = services.clock.getTime();
    const blankDraft = createBlankDraft(services.idGenerator.createId(), now);
    dispatch(openDraft({ draft: presetDay(blankDraft, dayStart, now), status: 'unchanged' }));
  };
}

/** Returns null when `origin` asks for nothing, or names a record that no longer exists. */
async function createRequestedDraft(
  reader: Reader,
  blankDraft: OrderDraft,
  { repeatOrderId, customerId, dayStart }: DraftOrigin,
  format: MoneyFormat,
  now: number,
): Promise<OrderDraft | null> {
  const draft = presetDay(blankDraft, dayStart, now);
  const detail = repeatOrderId ? await queryOrderDetail(reader, repeatOrderId) : null;
  if (detail) return createRepeatDraft(draft, detail, format);
  const customer = customerId ? await findCustomerSummary(reader, customerId) : null;
  if (customer) return { ...selectCustomer(draft, customer), step: 'product' };
  return dayStart === undefined ? null : draft;
}

function presetDay(draft: OrderDraft, dayStart: number | undefined, now: number): OrderDraft {
  if (dayStart === undefined) return draft;
  return { ...draft, dueAt: suggestDueTimeOnDay(dayStart, now), isDueTimeChosen: true };
}
