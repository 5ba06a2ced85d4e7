import { type ReactNode, useEffect, useEffectEvent } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Banner } from "@/components/ui/Banner";
import { Labelled } from "@/components/ui/Field";
import { Icon } from "@/components/ui/Icon";
import { Touchable } from "@/components/ui/Touchable";
import { GAP, RADIUS } from "@/constants/spacing";
import { isPhotoUrl, PHOTO_LIMIT, TOO_MANY_PHOTOS } from "@/contract/photos";
import { useAccount } from "@/hooks/account/useAccount";
import type { Form } from "@/hooks/ui/useForm";
import { usePalette } from "@/hooks/ui/usePalette";
import { usePhotoUploads } from "@/hooks/photos/usePhotoUploads";
import { useDevice } from "@/providers/DeviceContext";
import { showToast } from "@/stores/ui/toast";

import { PickedPhoto, TILE_SIZE } from "./PickedPhoto";

interface PhotoFieldProps<Values> {
  form: Form<Values>;
  /** A value that the form's schema checks with `photoUrlsField`. */
  name: keyof Values & string;
}

export function PhotoField<Values>({ form, name }: PhotoFieldProps<Values>): ReactNode {
  const { photoPicker } = useDevice();
  const backgroundColor = usePalette().card;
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

  async function pickPhotos(): Promise<void> {
    const remainingCount = PHOTO_LIMIT - photos.length;
    const picked = await photoPicker.pick(remainingCount).catch(() => {
      showToast("사진을 가져오지 못했어요. 다른 사진을 골라 주세요");
      return [];
    });
    // Some system pickers ignore the selection limit.
    if (picked.length > remainingCount) showToast(TOO_MANY_PHOTOS);
    updatePhotos((all) => [...new Set([...all, ...picked])].slice(0, PHOTO_LIMIT));
  }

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
          <Touchable
            aria-label={`사진 추가 ${photos.length}/${PHOTO_LIMIT}`}
            onPress={pickPhotos}
            style={[styles.add, { backgroundColor }]}
          >
            <Icon name="camera" size={26} />
            <AppText variant="caption" ink="muted" maxFontSizeMultiplier={2}>
              {photos.length}/{PHOTO_LIMIT}
            </AppText>
          </Touchable>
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
  add: {
    alignItems: "center",
    justifyContent: "center",
    gap: 2,
    width: TILE_SIZE,
    height: TILE_SIZE,
    borderRadius: RADIUS.control,
  },
});
