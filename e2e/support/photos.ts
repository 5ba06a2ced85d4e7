import { createImage } from "@/test-utils/photos";

import type { Phone } from "./phone";

/** Picks one file per item of `buffers` in the open form's photo field. */
export async function pickPhotos(phone: Phone, buffers: Buffer[]) {
  const fileChooser = phone.page.waitForEvent("filechooser");
  await phone.tap(/^사진 추가/);
  const files = buffers.map((buffer, index) => ({
    name: `${index}.jpg`,
    mimeType: "image/jpeg",
    buffer,
  }));
  await (await fileChooser).setFiles(files);
  await phone.button("사진 1 지우기").waitFor();
}

/** Picks `photoCount` JPEGs and waits until no upload is in progress. */
export async function addPhotos(
  phone: Phone,
  photoCount: number,
  { width = 2000, height = 1500 } = {},
) {
  const jpeg = await createImage(width, height, "teal").jpeg().toBuffer();
  await pickPhotos(phone, Array(photoCount).fill(jpeg));
  await phone
    .role("progressbar", /올리는 중/)
    .first()
    .waitFor({ state: "detached" });
}
