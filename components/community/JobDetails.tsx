import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Hairline } from "@/components/ui/Hairline";
import { LinkedText } from "@/components/ui/LinkedText";
import { JOB_FIELD_LABELS, JOB_FIELDS, type Post, updatePost } from "@/contract/posts";
import { usePostMutation } from "@/hooks/community/usePostMutation";
import { patchItem } from "@/services/api/cacheUpdates";
import { POST_QUERIES } from "@/services/api/queryGroups";
import { showToast } from "@/stores/ui/toast";

function CloseJobButton({ job: { id, closed } }: { job: Post }): ReactNode {
  const updateMutation = usePostMutation(updatePost, {
    optimisticUpdate: ({ body }) => patchItem(POST_QUERIES, id, { closed: body.closed }),
    onSuccess: (job) => showToast(job.closed ? "모집을 마감했어요" : "다시 모집해요"),
  });
  return (
    <Button
      kind="neutral"
      small
      label={closed ? "다시 모집하기" : "모집 마감하기"}
      onPress={() => updateMutation.mutate({ params: { id }, body: { closed: !closed } })}
    />
  );
}

/** The disclosure fields that `job` has, its linked place, and the author's button that closes it. */
export function JobDetails({ job, canClose }: { job: Post; canClose: boolean }): ReactNode {
  const router = useRouter();
  return (
    <>
      {JOB_FIELDS.some((name) => job[name]) && <Hairline />}
      {JOB_FIELDS.map(
        (name) =>
          job[name] !== null && (
            <View key={name} style={styles.field}>
              <AppText variant="caption" ink="muted">
                {JOB_FIELD_LABELS[name]}
              </AppText>
              <LinkedText selectable>{job[name]}</LinkedText>
            </View>
          ),
      )}
      {!!job.place_name && (
        <Button
          kind="soft"
          small
          icon="verified"
          label={`${job.place_name} 정보 보기`}
          onPress={() => router.push(`/place/${job.place_id}`)}
        />
      )}
      {canClose && <CloseJobButton job={job} />}
    </>
  );
}

const styles = StyleSheet.create({
  field: { gap: 2 },
});
