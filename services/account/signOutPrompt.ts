interface PendingData {
  hasUnsyncedChanges: boolean;
  hasUnsentMessages: boolean;
}

/** Returns the confirmation that names everything a sign-out would erase. */
export function getSignOutPrompt({
  hasUnsyncedChanges,
  hasUnsentMessages,
}: PendingData): Record<"title" | "message" | "label", string> {
  const sentences = [
    hasUnsentMessages && "보내지 못한 채팅 메시지가 사라져요.",
    hasUnsyncedChanges
      ? "계정에 저장하지 못한 일정, 체크, 학습 기록은 되돌릴 수 없어요. 인터넷 연결과 내 일정을 먼저 확인해 주세요."
      : "일정, 체크, 학습 기록은 다시 로그인하면 불러와요.",
    "쓰던 글과 긴급용 내 주소는 이 휴대폰에만 있어서 지워져요.",
  ];
  const message = sentences.filter(Boolean).join(" ");
  if (!hasUnsyncedChanges && !hasUnsentMessages)
    return { title: "로그아웃할까요?", message, label: "로그아웃" };
  const title = hasUnsyncedChanges
    ? "아직 저장하지 못한 기록이 있어요"
    : "아직 보내지 못한 채팅이 있어요";
  return { title, message, label: "지우고 로그아웃" };
}
