import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { IconButton } from "@/components/ui/IconButton";
import { Inline } from "@/components/ui/Inline";
import { RowGroup } from "@/components/ui/RowGroup";
import type { IconName } from "@/constants/icons";
import { GAP } from "@/constants/spacing";
import type { Place } from "@/contract/places";
import { copyText } from "@/hooks/ui/copyText";

interface InfoRowProps extends PropsWithChildren {
  icon: IconName;
  label: string;
  value: string;
  japanese?: boolean;
}

function InfoRow({ icon, label, value, japanese, children }: InfoRowProps): ReactNode {
  return (
    <Inline gap={GAP.md} style={styles.row}>
      <Icon name={icon} size={22} ink="muted" />
      <View style={styles.texts}>
        <AppText variant="caption" ink="muted">
          {label}
        </AppText>
        <AppText selectable japanese={japanese}>
          {value}
        </AppText>
      </View>
      {children}
    </Inline>
  );
}

export function PlaceInfo({ place }: { place: Place }): ReactNode {
  return (
    <RowGroup>
      <InfoRow icon="pin" label="주소" value={place.address} japanese>
        <IconButton
          icon="copy"
          label="주소 복사"
          ground="tintSoft"
          size={20}
          onPress={() => copyText(place.address, "주소를 복사했어요")}
        />
      </InfoRow>
      {!!place.hours_text && <InfoRow icon="clock" label="영업시간" value={place.hours_text} />}
      {!!place.phone && <InfoRow icon="phone" label="전화번호" value={place.phone} />}
      <InfoRow
        icon="translate"
        label="한국어 응대"
        value={place.korean_spoken ? "한국어가 통해요" : "한국어가 통하지 않을 수 있어요"}
      />
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: GAP.lg, paddingVertical: GAP.md },
  texts: { flex: 1, gap: 2 },
});
