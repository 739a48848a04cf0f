import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  type QueryKey,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { Page } from '@/database/historyRepository';
import type { SqlConnection } from '@/database/sql';

import { useRuntime } from './useRuntime';

const PAGE_SIZE = 20;

/** `queryKey` must hold every value that `readData` depends on. */
export function useDatabaseQuery<Data>(
  queryKey: QueryKey,
  readData: (connection: SqlConnection) => Promise<Data>,
): UseQueryResult<Data> {
  const { database } = useRuntime();
  return useQuery({ queryKey, queryFn: () => database.runQuery(readData) });
}

export interface PagedQuery<Item> {
  /** The items of every loaded page. */
  data: Item[] | undefined;
  isError: boolean;
  hasNextPage: boolean;
  refetch(): unknown;
  loadNextPage(): void;
}

export function usePagedQuery<Item>(
  queryKey: QueryKey,
  readPage: (connection: SqlConnection, page: Page) => Promise<Item[]>,
): PagedQuery<Item> {
  const { database } = useRuntime();
  const { data, isError, isFetching, hasNextPage, refetch, fetchNextPage } = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) =>
      database.runQuery((connection) =>
        readPage(connection, { offset: pageParam, limit: PAGE_SIZE }),
      ),
    initialPageParam: 0,
    getNextPageParam: (lastPage, _pages, lastOffset) =>
      lastPage.length === PAGE_SIZE ? lastOffset + PAGE_SIZE : null,
    select: ({ pages }) => pages.flat(),
    placeholderData: keepPreviousData,
  });

  function loadNextPage(): void {
    if (hasNextPage && !isFetching) void fetchNextPage();
  }

  return { data, isError, hasNextPage, refetch, loadNextPage };
}
