import { useQueryClient } from "@tanstack/react-query";
import type { ReactNode } from "react";

import { NoResults } from "@/components/search/NoResults";
import { PagedList } from "@/components/ui/PagedList";
import { Section } from "@/components/ui/Section";
import { EmptyState } from "@/components/ui/States";
import { metresBetween, type Point } from "@/contract/geography";
import { listPlaces, type PlaceFilters } from "@/contract/places";
import { useApiPages } from "@/hooks/api/useApiPages";

import { BundledSections } from "./BundledSections";
import { NearbySection } from "./NearbySection";
import { PendingPlaceBanner } from "./PendingPlaceBanner";
import { PlaceRow } from "./PlaceRow";
import { PopularTerms } from "./PopularTerms";

interface PlaceListProps {
  header: ReactNode;
  filters: PlaceFilters;
  /** The user's position, from which each row's distance is measured. */
  position?: Point;
  onSelectTerm(term: string): void;
  onShowPublicPlaces(): void;
  onRegister(): void;
}

/**
 * The matching public places above the members' listings. Without `filters.q`, the popular terms
 * and Nearby come first.
 */
export function PlaceList({
  header,
  filters,
  position,
  onSelectTerm,
  onShowPublicPlaces,
  onRegister,
}: PlaceListProps): ReactNode {
  const queryClient = useQueryClient();
  const pages = useApiPages(listPlaces, { query: filters }, { keepPrevious: true });
  const isFiltered = Object.values(filters).some(Boolean);
  const hasNearby = !filters.q && !pages.isLoadingError && pages.data?.length !== 0;
  const registerAction = { label: "장소 등록하기", onPress: onRegister };

  return (
    <PagedList
      scrollResetKey={JSON.stringify(filters)}
      pages={pages}
      refresh={() => queryClient.refetchQueries({ type: "active" })}
      header={
        <>
          {header}
          {hasNearby && !isFiltered && <PopularTerms onSelect={onSelectTerm} />}
          {hasNearby && <NearbySection filters={filters} />}
          <BundledSections filters={filters} position={position} onShowAll={onShowPublicPlaces} />
          <Section title={hasNearby ? "새로 올라온 곳" : "이웃이 올린 곳"} />
        </>
      }
      renderRow={(place) => (
        <PlaceRow
          place={place}
          date={filters.open_on}
          distanceMetres={position && metresBetween(position, place)}
        />
      )}
      empty={
        <>
          <PendingPlaceBanner filters={filters} />
          {filters.q ? (
            <NoResults
              query={filters.q}
              title="찾는 장소가 없어요"
              message="검색어나 필터를 바꿔 보세요. 아는 곳이라면 직접 등록할 수 있어요"
              action={registerAction}
            />
          ) : (
            <EmptyState
              icon={isFiltered ? "search" : "pin"}
              title={isFiltered ? "찾는 장소가 없어요" : "아직 등록된 장소가 없어요"}
              message={
                isFiltered
                  ? "필터를 바꿔 보세요. 아는 곳이라면 직접 등록할 수 있어요"
                  : "자주 가는 가게나 병원을 알려 주세요"
              }
              action={registerAction}
            />
          )}
        </>
      }
    />
  );
}
