import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { isJapanese } from "wanakana";

import { AppText } from "@/components/ui/AppText";
import { IconButton } from "@/components/ui/IconButton";
import { Inline } from "@/components/ui/Inline";
import { SwipeToDelete } from "@/components/ui/SwipeToDelete";
import { Toggle } from "@/components/ui/Toggle";
import { GAP } from "@/constants/spacing";
import { deleteKeyword, type KeywordAlert, listKeywords, updateKeyword } from "@/contract/keywords";
import { useApiMutation } from "@/hooks/api/useApiMutation";
import { patchItem, removeItem } from "@/services/api/cacheUpdates";

function Equivalents({ alert }: { alert: KeywordAlert }): ReactNode {
  const { id, keyword, equivalents } = alert;
  const updateMutation = useApiMutation(updateKeyword, {
    optimisticUpdate: ({ body }) => patchItem([listKeywords], id, body),
  });
  return (
    <Inline gap={GAP.md} style={styles.equivalents}>
      <View style={styles.grow}>
        <AppText variant="caption" ink="muted">
          같은 뜻의 말도 알림
        </AppText>
        <Inline wrap gap={GAP.sm}>
          {equivalents.map((term) => (
            <AppText key={term} variant="label" japanese={isJapanese(term)}>
              {term}
            </AppText>
          ))}
        </Inline>
      </View>
      <Toggle
        label={`${keyword}, 같은 뜻의 말도 알림`}
        isOn={alert.with_equivalents}
        onChange={(with_equivalents) =>
          updateMutation.mutate({ params: { id }, body: { with_equivalents } })
        }
      />
    </Inline>
  );
}

export function KeywordRow({ alert }: { alert: KeywordAlert }): ReactNode {
  const deleteMutation = useApiMutation(deleteKeyword, {
    update: (_reply, { params }) => removeItem([listKeywords], params.id),
  });
  const deleteAlert = (): void => deleteMutation.mutate({ params: { id: alert.id } });
  return (
    <SwipeToDelete onDelete={deleteAlert}>
      <Inline style={styles.head}>
        <View style={styles.grow}>
          <AppText bold>{alert.keyword}</AppText>
        </View>
        <IconButton
          icon="trash"
          label={`${alert.keyword} 삭제`}
          ink="muted"
          size={22}
          busy={deleteMutation.isPending}
          disabled={deleteMutation.isSuccess}
          onPress={deleteAlert}
        />
      </Inline>
      {alert.equivalents.length > 0 && <Equivalents alert={alert} />}
    </SwipeToDelete>
  );
}

const styles = StyleSheet.create({
  head: { paddingLeft: GAP.lg, paddingRight: 6, paddingVertical: 5 },
  equivalents: { marginTop: -5, paddingHorizontal: GAP.lg, paddingBottom: GAP.md },
  grow: { flex: 1 },
});
