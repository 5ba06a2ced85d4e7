import { type ReactNode, useState } from "react";
import { StyleSheet } from "react-native";

import { AddressForm } from "@/components/emergency/AddressForm";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { IconButton } from "@/components/ui/IconButton";
import { Screen } from "@/components/ui/Screen";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { Surface } from "@/components/ui/Surface";
import { GAP } from "@/constants/spacing";
import { copyText } from "@/hooks/ui/copyText";
import { confirm } from "@/stores/ui/dialogs";
import { deleteHomeAddress, useHomeAddressStore } from "@/stores/emergency/homeAddress";

async function confirmAndDeleteAddress(): Promise<void> {
  const isConfirmed = await confirm({
    title: "저장한 주소를 삭제할까요?",
    label: "삭제",
    destructive: true,
  });
  if (isConfirmed) deleteHomeAddress();
}

export default function AddressScreen(): ReactNode {
  const { address, pronunciation } = useHomeAddressStore();
  const [isEditing, setIsEditing] = useState(false);
  if (isEditing || !address) return <AddressForm onSaved={() => setIsEditing(false)} />;
  return (
    <Screen
      title="내 주소"
      actions={
        <>
          <IconButton icon="edit" label="주소 수정" size={22} onPress={() => setIsEditing(true)} />
          <IconButton icon="trash" label="주소 삭제" size={22} onPress={confirmAndDeleteAddress} />
        </>
      }
      footer={
        <Button
          kind="soft"
          icon="copy"
          label="주소 복사"
          onPress={() => copyText(address, "주소를 복사했어요")}
        />
      }
    >
      <ScrollBody>
        <Surface style={styles.card}>
          <AppText japanese ink="muted">
            私の住所です。
          </AppText>
          <AppText japanese variant="largeTitle" style={styles.address}>
            {address}
          </AppText>
        </Surface>
        {!!pronunciation && (
          <AppText variant="heading" centered>
            {pronunciation}
          </AppText>
        )}
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, justifyContent: "center", padding: GAP.xl },
  address: { lineHeight: 48 },
});
