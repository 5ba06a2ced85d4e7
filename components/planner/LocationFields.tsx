import { type ReactNode, useState } from "react";
import { Keyboard } from "react-native";

import { PinPicker } from "@/components/places/PinPicker";
import { Footnote } from "@/components/ui/Footnote";
import { FormField } from "@/components/ui/FormField";
import { Icon } from "@/components/ui/Icon";
import { IconButton } from "@/components/ui/IconButton";
import { IconTile } from "@/components/ui/IconTile";
import { Row } from "@/components/ui/Row";
import { RowGroup } from "@/components/ui/RowGroup";
import { Sheet } from "@/components/ui/Sheet";
import { findNearestStation } from "@/content/places/stations";
import { getLocationPoint, type NamedLocation, PLAN_LIMITS, type Stop } from "@/contract/plans";
import type { SavedPlan } from "@/hooks/planner/usePlans";
import { useSuggestions } from "@/hooks/planner/useSuggestions";
import type { Form } from "@/hooks/ui/useForm";
import { boxAround, NAMBA_STATION } from "@/services/map/geometry";
import { findPinForChanges, type Suggestion } from "@/services/planner/suggestions";

const DISTRICT_RADIUS_METRES = 1200;

type LocationValues = NamedLocation & Pick<Stop, "sight_id">;

interface SuggestionRowsProps {
  text: string;
  plan?: SavedPlan;
  onSelect(suggestion: Suggestion): void;
}

function SuggestionRows({ text, plan, onSelect }: SuggestionRowsProps): ReactNode {
  const suggestions = useSuggestions(text, plan);
  if (suggestions.length === 0) return null;
  return (
    <RowGroup>
      {suggestions.map((suggestion) => (
        <Row
          key={suggestion.id}
          title={suggestion.name}
          detail={suggestion.detail}
          leading={<IconTile icon={suggestion.icon} hue={suggestion.hue} size={30} />}
          trailing={null}
          onPress={() => onSelect(suggestion)}
        />
      ))}
    </RowGroup>
  );
}

interface LocationFieldsProps<Values> {
  form: Form<Values>;
  label: string;
  placeholder: string;
  /** The plan that the location is for. It guides the suggestions and the map. */
  plan?: SavedPlan;
}

/** The name of a stop or hotel with suggestions, and its pin. */
export function LocationFields<Values extends LocationValues>({
  form,
  plan,
  ...fieldProps
}: LocationFieldsProps<Values>): ReactNode {
  const { name } = form.values;
  const [chosenName, setChosenName] = useState(name || null);
  const [isPinning, setIsPinning] = useState(false);
  const [hasSuggestedPin, setHasSuggestedPin] = useState(false);
  const point = getLocationPoint(form.values);
  const station = point && findNearestStation(point)?.station;
  const lastStopPoint = plan?.stops.map(getLocationPoint).findLast(Boolean);

  function setLocation(location: Partial<LocationValues>): void {
    void form.setValues({ ...form.values, lat: null, lng: null, sight_id: null, ...location });
    setHasSuggestedPin(false);
    setIsPinning(false);
  }

  function selectSuggestion({ name, lat, lng, sight_id }: Suggestion): void {
    Keyboard.dismiss();
    setChosenName(name);
    setLocation({ name, lat, lng, sight_id: sight_id ?? null });
    setHasSuggestedPin(true);
  }

  // An edited name keeps its pin, as in "도톤보리에서 저녁". A cleared or overwritten name loses it.
  function changeName(text: string): void {
    const isOverwritten = name === chosenName && text[0] !== name[0] && text.at(-1) !== name.at(-1);
    if (text === "" || isOverwritten) return setLocation({ name: text });
    const namedPin = hasSuggestedPin && findPinForChanges({ name: text });
    void form.setValues({ ...form.values, name: text, ...namedPin });
  }

  function openMap(): void {
    Keyboard.dismiss();
    setIsPinning(true);
  }

  return (
    <>
      <FormField
        {...fieldProps}
        form={form}
        name="name"
        limit={PLAN_LIMITS.stopName}
        autoCorrect={false}
        onChangeText={changeName}
      />
      {name !== chosenName && (
        <SuggestionRows text={name} plan={plan} onSelect={selectSuggestion} />
      )}
      <RowGroup>
        {point ? (
          <Row
            title="위치를 정했어요"
            detail={station ? `${station.name_ko}역 근처` : undefined}
            leading={<Icon name="checkCircle" ink="success" />}
            trailing={
              <IconButton
                icon="closeCircle"
                label="위치 지우기"
                ink="muted"
                size={20}
                onPress={() => setLocation({})}
              />
            }
            onPress={openMap}
          />
        ) : (
          <Row
            title="지도에서 위치 정하기"
            detail="정하지 않으면 이름으로 길을 찾아요"
            ink="tint"
            leading={<Icon name="map" />}
            onPress={openMap}
          />
        )}
      </RowGroup>
      {isPinning && (
        <Sheet title="위치 정하기" onClose={() => setIsPinning(false)}>
          <Footnote>지도를 눌러 핀을 놓아 주세요.</Footnote>
          <PinPicker
            initialPoint={point}
            defaultFocus={boxAround(lastStopPoint ?? NAMBA_STATION, DISTRICT_RADIUS_METRES)}
            onConfirm={({ lat, lng }) => setLocation({ lat, lng })}
          />
        </Sheet>
      )}
    </>
  );
}
