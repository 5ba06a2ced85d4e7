import { type ReactNode, useState } from "react";

import { Banner } from "@/components/ui/Banner";
import { Labelled } from "@/components/ui/Field";
import { Icon } from "@/components/ui/Icon";
import { Row } from "@/components/ui/Row";
import { RowGroup } from "@/components/ui/RowGroup";
import { Sheet } from "@/components/ui/Sheet";
import { LoadingState } from "@/components/ui/States";
import { addressField } from "@/contract/geocoding";
import { usePinSuggestion } from "@/hooks/places/usePinSuggestion";
import type { Form } from "@/hooks/ui/useForm";
import { type ConfirmedPin, isPinCurrent, type PlaceDraft } from "@/services/places/placeDraft";
import { CENTRAL_OSAKA } from "@/services/places/placePins";

import { PinPicker } from "./PinPicker";

interface PinSheetProps {
  address: string;
  pin: ConfirmedPin | null;
  onConfirm(pin: ConfirmedPin): void;
  onClose(): void;
}

function PinSheet({ address, pin, onConfirm, onClose }: PinSheetProps): ReactNode {
  const suggestion = usePinSuggestion(address, pin);
  return (
    <Sheet title="위치 확인" onClose={onClose}>
      {suggestion.isPending ? (
        <LoadingState />
      ) : (
        <>
          {suggestion.data ? (
            <Banner message="위치가 다르면 지도를 눌러 핀을 옮겨 주세요" />
          ) : (
            <Banner
              tone="warning"
              message="주소로 위치를 찾지 못했어요. 지도를 눌러 핀을 놓아 주세요"
            />
          )}
          <PinPicker
            isOsakaOnly
            initialPoint={suggestion.data ?? null}
            defaultFocus={CENTRAL_OSAKA}
            onConfirm={({ lat, lng }) => onConfirm({ lat, lng, address })}
          />
        </>
      )}
    </Sheet>
  );
}

/** Shows whether the pin is confirmed for the form's address, and opens the map to confirm it. */
export function PinField({ form }: { form: Form<PlaceDraft> }): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { touched, error } = form.getFieldMeta("pin");
  const address = addressField.safeParse(form.values.address).data;
  const isConfirmed = isPinCurrent(form.values);

  function openSheet(): void {
    if (address) setIsSheetOpen(true);
    else void form.setFieldTouched("address");
  }

  function savePin(pin: ConfirmedPin): void {
    void form.setFieldValue("pin", pin);
    setIsSheetOpen(false);
  }

  return (
    <Labelled label="위치" hint="길찾기는 이 위치로 안내해요" error={touched ? error : undefined}>
      <RowGroup>
        {isConfirmed ? (
          <Row
            title="위치를 정했어요"
            value="바꾸기"
            leading={<Icon name="checkCircle" ink="success" />}
            onPress={openSheet}
          />
        ) : (
          <Row
            title="지도에서 위치 확인"
            ink="tint"
            leading={<Icon name="map" />}
            onPress={openSheet}
          />
        )}
      </RowGroup>
      {isSheetOpen && !!address && (
        <PinSheet
          address={address}
          pin={form.values.pin}
          onConfirm={savePin}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Labelled>
  );
}
