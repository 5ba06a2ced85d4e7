import type { ReactNode } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import type { IconName } from "@/constants/icons";
import { GAP } from "@/constants/spacing";
import { useOpenStoreAction } from "@/hooks/api/useAppUpdate";
import { usePalette } from "@/hooks/ui/usePalette";
import { getFailureCode, getFailureMessage } from "@/services/api/failure";

import { AppText } from "./AppText";
import { Banner } from "./Banner";
import { type Action, Button } from "./Button";
import { Icon } from "./Icon";

interface EmptyStateProps {
  icon: IconName;
  title: string;
  /** What to do next. */
  message: string;
  action?: Action;
  secondaryAction?: Action;
}

export function EmptyState({
  icon,
  title,
  message,
  action,
  secondaryAction,
}: EmptyStateProps): ReactNode {
  return (
    <View style={styles.state}>
      <Icon name={icon} size={44} ink="muted" />
      <AppText variant="heading" centered>
        {title}
      </AppText>
      <AppText variant="label" ink="muted" centered>
        {message}
      </AppText>
      {action && <Button small {...action} style={styles.action} />}
      {secondaryAction && <Button small kind="plain" {...secondaryAction} />}
    </View>
  );
}

export function LoadingState(): ReactNode {
  return (
    <View style={styles.state}>
      <ActivityIndicator accessible accessibilityLabel="불러오는 중" color={usePalette().muted} />
    </View>
  );
}

export function UpdateRequiredState(): ReactNode {
  return (
    <EmptyState
      icon="update"
      title="업데이트가 필요해요"
      message={"스토어에서 새 버전을 받아 주세요.\n긴급 전화, 학습, 내 일정은 지금도 쓸 수 있어요."}
      action={useOpenStoreAction()}
    />
  );
}

export function UpdateRequiredBanner({ message }: { message: string }): ReactNode {
  return <Banner icon="update" message={message} action={useOpenStoreAction()} />;
}

interface FailureProps {
  error: unknown;
  onRetry(): unknown;
}

function retryAction(onRetry: FailureProps["onRetry"]): Action {
  return { label: "다시 시도", onPress: onRetry };
}

export function FailureState({ error, onRetry }: FailureProps): ReactNode {
  const code = getFailureCode(error);
  const message = getFailureMessage(error);
  if (code === "update_required") return <UpdateRequiredState />;
  if (code === "not_found")
    return <EmptyState icon="search" title="찾을 수 없어요" message={message} />;
  return (
    <EmptyState
      icon={code === "offline" ? "offline" : "alert"}
      title="불러오지 못했어요"
      message={message}
      action={retryAction(onRetry)}
    />
  );
}

/** For a failure beside content that is still worth showing. */
export function FailureBanner({ error, onRetry }: FailureProps): ReactNode {
  const message = getFailureMessage(error);
  if (getFailureCode(error) === "update_required")
    return <UpdateRequiredBanner message={message} />;
  return <Banner tone="warning" message={message} action={retryAction(onRetry)} />;
}

interface PendingQuery {
  error: unknown;
  isFetching: boolean;
  refetch(): unknown;
}

/** Stands in for a query that has no data: a spinner, or its failure with a retry. */
export function PendingState({ query }: { query: PendingQuery }): ReactNode {
  if (!query.error || query.isFetching) return <LoadingState />;
  return <FailureState error={query.error} onRetry={query.refetch} />;
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: GAP.sm,
    paddingHorizontal: GAP.xl,
    paddingVertical: 40,
  },
  action: { marginTop: GAP.sm },
});
