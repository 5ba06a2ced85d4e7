import { type ReactNode, useEffect, useEffectEvent } from "react";
import { StyleSheet, View } from "react-native";

import { Banner } from "@/components/ui/Banner";
import { Labelled } from "@/components/ui/Field";
import { GAP } from "@/constants/spacing";
import { isPhotoUrl, PHOTO_LIMIT } from "@/contract/photos";
import { useAccount } from "@/hooks/account/useAccount";
import type { Form } from "@/hooks/ui/useForm";
import { usePhotoSources } from "@/hooks/photos/usePhotoSources";
import { usePhotoUploads } from "@/hooks/photos/usePhotoUploads";
import { showToast } from "@/stores/ui/toast";

import { AddPhotoTile } from "./AddPhotoTile";
import { PickedPhoto } from "./PickedPhoto";

interface PhotoFieldProps<Values> {
  form: Form<Values>;
  /** A value that the form's schema checks with `photoUrlsField`. */
  name: keyof Values & string;
}

export function PhotoField<Values>({ form, name }: PhotoFieldProps<Values>): ReactNode {
  const { value: photos, error } = form.getFieldMeta<string[]>(name);
  const needsSignIn = !useAccount() && !photos.every(isPhotoUrl);

  // Uses the latest `values`, since an upload may finish while the picker is open.
  function updatePhotos(edit: (photos: string[]) => string[]): void {
    void form.setValues((values) => ({ ...values, [name]: edit(values[name] as string[]) }));
  }

  const uploads = usePhotoUploads(photos, (uploaded, url) =>
    updatePhotos((all) => all.map((photo) => (photo === uploaded ? url : photo))),
  );
  const failure = photos.map((photo) => uploads.failures[photo]).find(Boolean);

  const { pickPhotos, takePhoto } = usePhotoSources((addresses) =>
    updatePhotos((all) => [...all, ...addresses].slice(0, PHOTO_LIMIT)),
  );

  // The field may be scrolled out of view when its `error` blocks the submit.
  const showValidationError = useEffectEvent(() => error && showToast(error));
  useEffect(() => {
    if (form.submitCount > 0) showValidationError();
  }, [form.submitCount]);

  return (
    <Labelled
      label="사진"
      hint={needsSignIn ? "로그인하면 사진이 올라가요." : undefined}
      error={form.submitCount > 0 ? error : undefined}
    >
      <View style={styles.tiles}>
        {photos.map((photo, index) => (
          <PickedPhoto
            key={photo}
            photo={photo}
            label={`사진 ${index + 1}`}
            progress={uploads.progressOf(photo)}
            hasFailed={!!uploads.failures[photo]}
            onRemove={() => updatePhotos((all) => all.filter((other) => other !== photo))}
          />
        ))}
        {photos.length < PHOTO_LIMIT && (
          <>
            <AddPhotoTile
              icon="photo"
              caption={`${photos.length}/${PHOTO_LIMIT}`}
              label={`사진 추가 ${photos.length}/${PHOTO_LIMIT}`}
              onPress={() => pickPhotos(PHOTO_LIMIT - photos.length)}
            />
            <AddPhotoTile icon="camera" caption="촬영" label="사진 촬영" onPress={takePhoto} />
          </>
        )}
      </View>
      <Banner
        tone="danger"
        message={failure}
        action={{ label: "다시 올리기", onPress: uploads.retry }}
      />
    </Labelled>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: "row", flexWrap: "wrap", gap: GAP.sm },
});
