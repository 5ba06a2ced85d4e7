import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";

import { SuspendedBanner } from "@/components/moderation/SuspendedBanner";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Icon } from "@/components/ui/Icon";
import { IconTile } from "@/components/ui/IconTile";
import { Inline } from "@/components/ui/Inline";
import { Surface } from "@/components/ui/Surface";
import { PROFILE_LABELS } from "@/constants/profiles";
import { GAP } from "@/constants/spacing";
import { useAccount } from "@/hooks/account/useAccount";
import { joinDetails } from "@/services/ui/format";

import { ExpiredSessionBanner } from "./ExpiredSessionBanner";

/** The head of My: who is signed in, or the invitation to sign in. */
export function ProfileSummary(): ReactNode {
  const router = useRouter();
  const account = useAccount();

  if (!account) {
    return (
      <>
        <Surface>
          <AppText variant="heading">로그인하고 더 편하게</AppText>
          <AppText variant="label" ink="muted" style={{ marginBottom: GAP.xs }}>
            글을 쓰고 키워드 알림을 받을 수 있어요. 일정과 학습 기록은 새 휴대폰에서도 이어져요.
          </AppText>
          <Button label="로그인" onPress={() => router.navigate("/sign-in")} />
        </Surface>
        <ExpiredSessionBanner />
      </>
    );
  }

  const { nickname, email, role, profile_type, suspended_at } = account;
  return (
    <>
      <Surface accessibilityHint="프로필을 열어요" onPress={() => router.push("/my/profile")}>
        <Inline gap={GAP.md}>
          <IconTile icon="person" hue="blue" size={56} />
          <View style={{ flex: 1, gap: 2 }}>
            <AppText variant="title">{nickname}</AppText>
            <AppText variant="caption" ink="muted" numberOfLines={2}>
              {joinDetails(
                role === "moderator" && "운영진",
                profile_type && PROFILE_LABELS[profile_type],
                email,
              )}
            </AppText>
          </View>
          <Icon name="forward" size={22} ink="muted" />
        </Inline>
      </Surface>
      {!!suspended_at && <SuspendedBanner />}
    </>
  );
}
