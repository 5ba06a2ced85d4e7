import { Image } from "expo-image";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Footnote } from "@/components/ui/Footnote";
import { IconButton } from "@/components/ui/IconButton";
import { Row } from "@/components/ui/Row";
import { RowGroup } from "@/components/ui/RowGroup";
import { Screen } from "@/components/ui/Screen";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { Section } from "@/components/ui/Section";
import { GAP } from "@/constants/spacing";
import { CREDITS } from "@/content/credits";
import { VOICE_NOTICE } from "@/content/learning/voice";
import { copyText } from "@/hooks/ui/copyText";
import { useFeed } from "@/hooks/api/useFeed";
import { useDevice } from "@/providers/DeviceContext";
import { useLegalLinks } from "@/hooks/account/useLegalLinks";
import { openLink } from "@/hooks/navigation/openLink";
import { joinDetails } from "@/services/ui/format";

function SupportRow({ email }: { email: string }): ReactNode {
  return (
    <Row
      title="문의하기"
      detail={email}
      trailing={
        <IconButton icon="copy" label="문의 주소 복사" size={22} onPress={() => copyText(email)} />
      }
      onPress={() => openLink(`mailto:${email}`)}
    />
  );
}

export default function AboutScreen(): ReactNode {
  const legalLinks = useLegalLinks();
  const { appVersion } = useDevice();
  const supportEmail = useFeed("config").value?.support_email;
  return (
    <Screen title="앱 정보">
      <ScrollBody>
        <View style={styles.header}>
          <Image
            accessibilityLabel="마이도 아이콘"
            source={require("@/assets/images/icon.png")}
            style={styles.icon}
          />
          <AppText variant="title">마이도</AppText>
          <AppText variant="label" ink="muted">
            버전 {appVersion}
          </AppText>
        </View>
        <RowGroup>
          {!!supportEmail && <SupportRow email={supportEmail} />}
          {legalLinks.map(({ label, onPress }) => (
            <Row key={label} title={label} onPress={onPress} />
          ))}
        </RowGroup>
        <Section title="자료 출처">
          <Footnote>{VOICE_NOTICE}</Footnote>
          <RowGroup>
            {CREDITS.map(({ topic, name, license, url }) => (
              <Row
                key={topic}
                title={topic}
                detail={joinDetails(name, license)}
                onPress={url ? () => openLink(url) : undefined}
              />
            ))}
          </RowGroup>
          <Footnote>
            생활 정보의 한국어 설명은 위 자료를 바탕으로 AI가 작성했어요. 중요한 일은 해당 기관에 한
            번 더 확인해 주세요.
          </Footnote>
        </Section>
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: "center", gap: GAP.xs, paddingVertical: GAP.md },
  icon: { width: 80, height: 80, marginBottom: GAP.sm, borderRadius: 18 },
});
