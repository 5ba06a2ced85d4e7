import { type ReactNode, useMemo, useState } from "react";

import { SightMap } from "@/components/sights/SightMap";
import { SightRow } from "@/components/sights/SightRow";
import { Chip, ChipBar } from "@/components/ui/Chip";
import { GroupedList } from "@/components/ui/GroupedList";
import { IconButton } from "@/components/ui/IconButton";
import { ListControls } from "@/components/ui/ListControls";
import { Screen } from "@/components/ui/Screen";
import { Segments } from "@/components/ui/Segments";
import { SourceNote } from "@/components/ui/SourceNote";
import { SIGHT_AREAS, type SightAreaId } from "@/content/sights/areas";
import { SIGHT_SOURCE, SIGHTS } from "@/content/sights/sights";
import { getSightArea, REGION_NAMES, type SightRegion } from "@/services/sights/sights";

interface SightFilter {
  region: SightRegion;
  areaId?: SightAreaId;
}

export default function SightListScreen(): ReactNode {
  const [{ region, areaId }, setFilter] = useState<SightFilter>({ region: "osaka" });
  const [isMapShown, setIsMapShown] = useState(false);
  const areas = SIGHT_AREAS.filter((area) => area.region === region);
  const sights = useMemo(
    () =>
      SIGHTS.filter((sight) =>
        areaId ? sight.areaId === areaId : getSightArea(sight).region === region,
      ),
    [region, areaId],
  );

  return (
    <Screen
      title="명소"
      actions={
        <IconButton
          icon={isMapShown ? "list" : "map"}
          label={isMapShown ? "목록으로 보기" : "지도로 보기"}
          onPress={() => setIsMapShown(!isMapShown)}
        />
      }
    >
      <ListControls>
        <Segments
          labels={REGION_NAMES}
          value={region}
          onChange={(nextRegion) => setFilter({ region: nextRegion })}
        />
        {areas.length > 1 && (
          <ChipBar key={region}>
            <Chip label="전체" selected={!areaId} onPress={() => setFilter({ region })} />
            {areas.map(({ id, name }) => (
              <Chip
                key={id}
                label={name}
                selected={id === areaId}
                onPress={() => setFilter({ region, areaId: id })}
              />
            ))}
          </ChipBar>
        )}
      </ListControls>
      {isMapShown ? (
        <SightMap sights={sights} />
      ) : (
        <GroupedList
          items={sights}
          scrollResetKey={areaId ?? region}
          renderRow={(sight) => <SightRow sight={sight} />}
          footer={<SourceNote source={SIGHT_SOURCE} />}
        />
      )}
    </Screen>
  );
}
