import { queryStats } from '../db/stats';
import { databaseApi, defineQuery } from './api';

export const { useGetStatsQuery } = databaseApi.injectEndpoints({
  endpoints: (build) => ({
    getStats: defineQuery(build, queryStats, ['order', 'payment']),
  }),
});
