import sharp from "sharp";

import { uploadPhoto } from "@/contract/photos";
import type { Caller } from "@/dev/server/callers";
import { injectPhoto } from "@/dev/server/photoUpload";

/** Renders the document `svg` as a JPEG, uploads it as `uploader` and returns the photo URL. */
export async function uploadIllustration(uploader: Caller, svg: string): Promise<string> {
  const response = await injectPhoto(uploader, await sharp(Buffer.from(svg)).jpeg().toBuffer());
  return uploadPhoto.reply.parse(response.json()).url;
}
