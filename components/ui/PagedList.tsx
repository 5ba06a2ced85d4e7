import { type ReactNode, useEffect } from "react";

import type { Pages } from "@/hooks/api/useApiPages";
import { usePullToRefresh } from "@/hooks/ui/usePullToRefresh";

import { GroupedList, type GroupedListProps } from "./GroupedList";
import { LoadingOverlay } from "./LoadingOverlay";
import { FailureBanner, LoadingState, PendingState } from "./States";

interface PagedListProps<Item> extends Pick<
  GroupedListProps<Item>,
  "renderRow" | "header" | "empty" | "extraBottom" | "separate" | "scrollResetKey" | "scrollToId"
> {
  pages: Pages<Item>;
  /** What pull-to-refresh runs instead of refetching `pages`, when `header` has queries of its own. */
  refresh?(): Promise<unknown>;
}

/** A list from the server: endless scroll, pull to refresh, and its loading and failed states. */
export function PagedList<Item extends { id: string }>({
  pages,
  refresh,
  header,
  empty,
  ...props
}: PagedListProps<Item>): ReactNode {
  const { data, error, hasNextPage, isFetchNextPageError, fetchNextPage, refetch } = pages;
  const refetchErrorBanner = pages.isRefetchError && (
    <FailureBanner error={error} onRetry={refetch} />
  );
  const nextPageStatus = isFetchNextPageError ? (
    <FailureBanner error={error} onRetry={fetchNextPage} />
  ) : (
    <LoadingState />
  );

  // The item with `scrollToId` may be on a page that is not loaded yet.
  const isItemMissing = !!props.scrollToId && !data?.some(({ id }) => id === props.scrollToId);
  const canFetchNextPage = hasNextPage && !pages.isFetching && !pages.isError;
  useEffect(() => {
    if (isItemMissing && canFetchNextPage) void fetchNextPage({ cancelRefetch: false });
  }, [isItemMissing, canFetchNextPage, fetchNextPage, data]);

  async function loadNextPage(): Promise<void> {
    // `onEndReached` fires once, so a refetch in progress is awaited instead of skipping the page.
    if (pages.isRefetching) await refetch({ cancelRefetch: false });
    await fetchNextPage({ cancelRefetch: false });
  }

  return (
    <>
      <GroupedList
        {...props}
        {...usePullToRefresh(refresh ?? refetch)}
        items={data ?? []}
        header={
          (header || refetchErrorBanner) && (
            <>
              {header}
              {refetchErrorBanner}
            </>
          )
        }
        empty={data ? !pages.isPlaceholderData && empty : <PendingState query={pages} />}
        footer={hasNextPage && nextPageStatus}
        onEndReached={hasNextPage && !isFetchNextPageError ? loadNextPage : undefined}
      />
      {pages.isPlaceholderData && <LoadingOverlay />}
    </>
  );
}
