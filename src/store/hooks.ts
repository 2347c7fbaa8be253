import { createSelector } from '@reduxjs/toolkit';
import { useDispatch, useSelector } from 'react-redux';

import { getDayStart } from '../domain/dates';
import { clockSlice } from './clockSlice';
import type { AppDispatch, RootState } from './createStore';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();

const { selectNow } = clockSlice.selectors;
const selectTodayStart = createSelector([selectNow], (now) => getDayStart(now));

/** The current time. The component renders again every minute. */
export function useNow(): number {
  return useAppSelector(selectNow);
}

/** Local midnight of today. The component renders again only when the day changes. */
export function useTodayStart(): number {
  return useAppSelector(selectTodayStart);
}
