import { useRouter } from "expo-router";
import { type ReactNode, useState } from "react";
import { Keyboard } from "react-native";

import { FilterChips, type PlaceGroup } from "@/components/places/FilterChips";
import { PlaceList } from "@/components/places/PlaceList";
import { PlaceMap } from "@/components/places/PlaceMap";
import { PublicPlaceList } from "@/components/places/PublicPlaceList";
import { IconButton } from "@/components/ui/IconButton";
import { ListControls } from "@/components/ui/ListControls";
import { TabScreen } from "@/components/ui/TabScreen";
import type { PlaceFilters } from "@/contract/places";
import { useLocationFix } from "@/hooks/map/useLocationFix";
import { useMemberGate } from "@/hooks/account/useMemberGate";
import { useTermSubmission } from "@/hooks/places/useTermSubmission";
import { useSearchLink } from "@/hooks/search/useSearchLink";
import { useSearchText } from "@/hooks/search/useSearchText";
import { getPosition } from "@/services/map/location";

export default function PlacesTab(): ReactNode {
  const router = useRouter();
  const runAsMember = useMemberGate();
  const position = getPosition(useLocationFix().data);
  const submitTerm = useTermSubmission();
  const { field, query } = useSearchText();
  const [chipFilters, setChipFilters] = useState<PlaceFilters>({});
  const [isMapShown, setIsMapShown] = useState(false);
  const [group, setGroup] = useState<PlaceGroup>("all");
  const isPublicOnly = group === "public";
  const category = group === "all" || isPublicOnly ? undefined : group;
  const filters = { ...chipFilters, category, q: query };

  useSearchLink((searchText) => {
    field.onChangeText(searchText);
    setChipFilters({});
    setGroup("all");
    setIsMapShown(false);
  });

  function logSearch(): void {
    if (field.value.trim() && !field.error) submitTerm(field.value);
  }

  function toggleMap(): void {
    Keyboard.dismiss();
    setIsMapShown(!isMapShown);
  }

  function openRegistration(): void {
    runAsMember(() => router.navigate("/register-place"));
  }

  const filterChips = (
    <FilterChips
      group={group}
      filters={chipFilters}
      onChangeGroup={setGroup}
      onChangeFilters={setChipFilters}
    />
  );
  return (
    <TabScreen
      title="장소"
      actions={
        <>
          <IconButton
            icon="bookmarkOutline"
            label="저장한 장소"
            onPress={() => router.navigate("/saved-places")}
          />
          <IconButton
            icon={isMapShown ? "list" : "map"}
            label={isMapShown ? "목록으로 보기" : "지도로 보기"}
            onPress={toggleMap}
          />
          <IconButton icon="add" label="장소 등록" onPress={openRegistration} />
        </>
      }
      search={{ ...field, placeholder: "가게 이름, 동네, 진료과", onSubmitEditing: logSearch }}
    >
      {isMapShown && (
        <>
          <ListControls>{filterChips}</ListControls>
          <PlaceMap isPublicOnly={isPublicOnly} filters={filters} position={position} />
        </>
      )}
      {!isMapShown && isPublicOnly && (
        <PublicPlaceList header={filterChips} filters={filters} position={position} />
      )}
      {!isMapShown && !isPublicOnly && (
        <PlaceList
          header={filterChips}
          filters={filters}
          position={position}
          onSelectTerm={field.onChangeText}
          onShowPublicPlaces={() => setGroup("public")}
          onRegister={openRegistration}
        />
      )}
    </TabScreen>
  );
}
