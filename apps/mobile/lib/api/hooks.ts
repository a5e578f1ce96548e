import type { Call, OutputOf, RequestOf } from '@latchway/shared/contracts/call';
import type { Page } from '@latchway/shared/contracts/fields';
import { keepPreviousData, useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import Toast from 'react-native-toast-message';
import type { z } from 'zod';
import { useSession } from '@/lib/session';
import { reasonOf, type ApiError } from './error';
import { refreshQueries } from './queries';
import { send } from './send';

interface ReadOptions {
  enabled?: boolean;
  /** Never written to the device, and forgotten when the screen closes. */
  secret?: boolean;
  /** Set to false where writes and live changes cannot alter the answer, as in address search. */
  live?: boolean;
  /** Goes on showing the last answer while a new input loads, as in search. */
  keepPrevious?: boolean;
  refetchInterval?: number;
}

const queryOptions = ({ secret, live, keepPrevious, ...rest }: ReadOptions) => ({
  ...rest,
  meta: { secret, live },
  ...(secret && { gcTime: 0 }),
  ...(live === false && { refetchOnWindowFocus: false }),
  ...(keepPrevious && { placeholderData: keepPreviousData }),
});

/** Naming the person keeps one's saved answers from ever being shown to another. */
const useKey = (call: Call, input: unknown) => [
  call.path,
  input,
  useSession(({ user }) => user?.id),
];

/** Reads a call. Offline, `data` is the last known answer and `error` is set as well. */
export function useCall<C extends Call>(call: C, input: RequestOf<C>, options: ReadOptions = {}) {
  return useQuery<OutputOf<C>>({
    queryKey: useKey(call, input),
    queryFn: ({ signal }) => send(call, input, { signal }),
    ...queryOptions(options),
  });
}

type PagedCall = Call<z.ZodType, z.ZodType<Page<unknown>>>;

/** Reads a list page by page. `items` holds every page loaded so far. */
export function usePagedCall<C extends PagedCall>(
  call: C,
  input: RequestOf<C>,
  options: ReadOptions = {},
) {
  const query = useInfiniteQuery({
    queryKey: [...useKey(call, input), 'pages'],
    queryFn: ({ pageParam: cursor, signal }) =>
      send(call, { ...(input as object), cursor } as RequestOf<C>, { signal }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    ...queryOptions(options),
  });
  const items = useMemo(
    () => (query.data?.pages.flatMap((page) => page.items) ?? []) as OutputOf<C>['items'],
    [query.data],
  );
  const loadMore = () => {
    if (query.hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage();
  };
  return { ...query, items, loadMore };
}

export interface ActionOptions<C extends Call> {
  onSuccess?: (output: OutputOf<C>, input: RequestOf<C>) => unknown;
  onError?: (error: ApiError, input: RequestOf<C>) => unknown;
  /** The screen shows `error.reason` itself. Otherwise a failure is shown in a toast. */
  inlineError?: boolean;
  timeoutMs?: number;
  token?: string;
}

/** A write. Open screens reload after it, also after a refusal, which often means stale data. */
export function useAction<C extends Call>(call: C, options: ActionOptions<C> = {}) {
  return useMutation<OutputOf<C>, ApiError, RequestOf<C>>({
    mutationFn: (input) =>
      send(call, input, { timeoutMs: options.timeoutMs, token: options.token }),
    onSuccess: options.onSuccess,
    onError: (error, input) => {
      if (!options.inlineError) Toast.show({ type: 'error', text1: reasonOf(error) });
      options.onError?.(error, input);
    },
    onSettled: (_output, error) => {
      if (!error?.isUnsettled) void refreshQueries();
    },
  });
}
