import { memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { IconButton } from "@/components/ui/IconButton";
import { Surface } from "@/components/ui/Surface";
import { GAP } from "@/constants/spacing";

interface TitleCardProps {
  title: string;
  summary: string;
  onEdit?(): void;
}

/** The first card of a plan or trip. */
export const TitleCard = memo(function TitleCard({
  title,
  summary,
  onEdit,
}: TitleCardProps): ReactNode {
  return (
    <Surface style={styles.card}>
      <View style={styles.texts}>
        <AppText variant="title" role="heading">
          {title}
        </AppText>
        <AppText variant="label" ink="muted">
          {summary}
        </AppText>
      </View>
      {onEdit && (
        <IconButton icon="edit" ground="tintSoft" label="이름과 날짜 바꾸기" onPress={onEdit} />
      )}
    </Surface>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center" },
  texts: { flex: 1, gap: GAP.xs },
});
