import { miniSerializeError, type SerializedError } from '@reduxjs/toolkit';
import {
  createApi,
  type BaseQueryFn,
  type EndpointBuilder,
  type InfiniteQueryDefinition,
  type MutationDefinition,
  type QueryDefinition,
} from '@reduxjs/toolkit/query/react';

import type { Reader, Topic, Transaction } from '../db/database';
import type { Page } from '../db/sql';
import type { AppContext } from './appContext';

const PAGE_SIZE = 30;

type Operation = (context: AppContext) => Promise<unknown>;
type BaseQuery = BaseQueryFn<Operation, unknown, SerializedError>;
type Builder<Path extends string> = EndpointBuilder<BaseQuery, 'topic', Path>;

/** A thrown error reaches the caller with its `name`, `message` and `code`. */
const runOperation: BaseQuery = async (operation, { extra }) => {
  try {
    return { data: (await operation(extra as AppContext)) ?? null };
  } catch (error) {
    return { error: miniSerializeError(error) };
  }
};

/** SQLite reads and writes. A commit refetches the queries that name one of its topics. */
export const databaseApi = createApi({
  reducerPath: 'database',
  baseQuery: runOperation,
  tagTypes: ['topic'],
  keepUnusedDataFor: 0,
  endpoints: () => ({}),
});

/**
 * Slow work: the network, files and system dialogs. It is a separate API because RTK Query
 * postpones refetching while any request of the same API is pending.
 */
export const serviceApi = createApi({
  reducerPath: 'service',
  baseQuery: runOperation,
  tagTypes: ['topic'],
  keepUnusedDataFor: 0,
  endpoints: () => ({}),
});

export function createTags(topics: Iterable<Topic>): { type: 'topic'; id: Topic }[] {
  return Array.from(topics, (id) => ({ type: 'topic', id }));
}

export function defineQuery<Result, Args = void>(
  build: Builder<'database'>,
  read: (reader: Reader, args: Args) => Promise<Result>,
  topics: readonly Topic[],
): QueryDefinition<NoInfer<Args>, BaseQuery, 'topic', Result, 'database'> {
  return build.query<Result, Args>({
    query: (args) => (context) => context.database.read((reader) => read(reader, args)),
    providesTags: createTags(topics),
  });
}

/** Defines a list that is read `PAGE_SIZE` rows at a time. */
export function definePagedQuery<Row, Args extends object>(
  build: Builder<'database'>,
  readPage: (reader: Reader, args: Args & Page) => Promise<Row[]>,
  topics: readonly Topic[],
): InfiniteQueryDefinition<NoInfer<Args>, number, BaseQuery, 'topic', Row[], 'database'> {
  return build.infiniteQuery<Row[], Args, number>({
    infiniteQueryOptions: {
      initialPageParam: 0,
      getNextPageParam: (lastPage, _pages, offset) =>
        lastPage.length === PAGE_SIZE ? offset + PAGE_SIZE : undefined,
    },
    query:
      ({ queryArg, pageParam }) =>
      (context) =>
        context.database.read((reader) =>
          readPage(reader, { ...queryArg, limit: PAGE_SIZE, offset: pageParam }),
        ),
    providesTags: createTags(topics),
  });
}

/** Defines a write that runs in one transaction. */
export function defineMutation<Result, Args = void>(
  build: Builder<'database'>,
  write: (transaction: Transaction, args: Args) => Promise<Result>,
): MutationDefinition<NoInfer<Args>, BaseQuery, 'topic', Result, 'database'> {
  return build.mutation<Result, Args>({
    query: (args) => (context) => context.database.write((transaction) => write(transaction, args)),
  });
}

export function defineServiceQuery<Result, Args = void>(
  build: Builder<'service'>,
  run: (context: AppContext, args: Args) => Promise<Result>,
): QueryDefinition<NoInfer<Args>, BaseQuery, 'topic', Result, 'service'> {
  return build.query<Result, Args>({ query: (args) => (context) => run(context, args) });
}

export function defineServiceMutation<Result, Args = void>(
  build: Builder<'service'>,
  run: (context: AppContext, args: Args) => Promise<Result>,
): MutationDefinition<NoInfer<Args>, BaseQuery, 'topic', Result, 'service'> {
  return build.mutation<Result, Args>({ query: (args) => (context) => run(context, args) });
}
