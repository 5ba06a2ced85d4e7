import type { ReactNode } from "react";

import { RowGroup } from "@/components/ui/RowGroup";
import { isMedicalPlace, KOREAN_SUPPORT_LABELS } from "@/content/places/publicPlaces";
import type { PublicPlace } from "@/content/places/types";
import { DEPARTMENTS } from "@/contract/departments";
import { formatDepartments } from "@/services/places/placeFormat";

import { HoursTable } from "./HoursTable";
import { InfoRow } from "./InfoRow";

export function PublicPlaceInfo({ place }: { place: PublicPlace }): ReactNode {
  const { hours, hoursByDepartment = {}, departments = [], koreanSupport = [], phone } = place;
  const departmentSchedules = [...new Set(Object.values(hoursByDepartment))].map((schedule) => ({
    names: formatDepartments(DEPARTMENTS.filter((id) => hoursByDepartment[id] === schedule)),
    schedule,
  }));
  const koreanText = koreanSupport.map((support) => KOREAN_SUPPORT_LABELS[support]).join(", ");

  return (
    <RowGroup>
      {departments.length > 0 && (
        <InfoRow
          icon="hospital"
          label="출처에 나온 진료과"
          value={formatDepartments(departments)}
        />
      )}
      <InfoRow
        icon="clock"
        label={isMedicalPlace(place) ? "접수 시간" : "여는 시간"}
        value={hours ? undefined : "확인된 시간이 없어요"}
      >
        {hours && <HoursTable hours={hours} />}
      </InfoRow>
      {departmentSchedules.map(({ names, schedule }) => (
        <InfoRow key={names} icon="clock" label={`${names} 접수 시간`}>
          <HoursTable hours={schedule} />
        </InfoRow>
      ))}
      {!!phone && <InfoRow icon="phone" label="전화번호" value={phone} />}
      <InfoRow
        icon="translate"
        label="한국어 지원"
        value={koreanText || "한국어가 통하지 않을 수 있어요"}
      />
    </RowGroup>
  );
}
