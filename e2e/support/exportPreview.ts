import { exportPreview } from "@/dev/expo";

/** REUSE_PREVIEW=1 skips the export while only tests are being changed. */
export default async function setUp() {
  if (!process.env.REUSE_PREVIEW) await exportPreview();
}
