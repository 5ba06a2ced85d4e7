import { readdir } from "node:fs/promises";
import sharp from "sharp";

import { suspendMember } from "@/contract/moderation";
import { thumbnailUrl } from "@/contract/photos";
import { injectPhoto } from "@/dev/server/photoUpload";
import { createImage, uploadTestPhoto } from "@/test-utils/photos";
import { setUpTestServer } from "@/test-utils/server";

const TEN_MEGABYTES = 10 * 1024 * 1024;

const server = setUpTestServer();
let member;

beforeEach(async () => {
  member = await server.newMember();
});

async function uploadImage(image) {
  const response = await injectPhoto(member, await image.toBuffer());
  expect(response.statusCode).toBe(201);
  return response.json().url;
}

async function downloadImage(url) {
  return sharp((await member.inject({ url })).rawPayload);
}

async function fetchMetadata(url) {
  return (await downloadImage(url)).metadata();
}

async function getUploadErrorCode(bytes) {
  return (await injectPhoto(member, bytes)).json().code;
}

async function createPaddedJpeg(byteCount) {
  return Buffer.concat([await createImage().jpeg().toBuffer()], byteCount);
}

test.each(["jpeg", "png", "webp"])(
  "a %s upload is stored as a JPEG of the same size",
  async (format) => {
    const url = await uploadImage(createImage(40, 30).toFormat(format));
    expect(await fetchMetadata(url)).toMatchObject({ format: "jpeg", width: 40, height: 30 });
  },
);

test.each([
  { kind: "camera photo", size: [4032, 3024], expected: { width: 1600, height: 1200 } },
  { kind: "long screenshot", size: [1080, 15000], expected: { width: 537, height: 7454 } },
  { kind: "one-pixel column", size: [1, 70000], expected: { width: 1, height: 8192 } },
])("a $kind is stored at $expected", async ({ size, expected }) => {
  const url = await uploadImage(createImage(...size).png());
  expect(await fetchMetadata(url)).toMatchObject(expected);
});

test("the thumbnail is a 256 px square", async () => {
  const url = await uploadImage(createImage(800, 600).jpeg());
  expect(await fetchMetadata(thumbnailUrl(url))).toMatchObject({ width: 256, height: 256 });
});

test("the EXIF orientation is applied to the pixels", async () => {
  const url = await uploadImage(createImage(40, 30).withMetadata({ orientation: 6 }).jpeg());
  expect(await fetchMetadata(url)).toMatchObject({ width: 30, height: 40 });
});

test("EXIF data, which can hold a GPS position, is removed from both sizes", async () => {
  const exif = { IFD3: { GPSLatitudeRef: "N", GPSLatitude: "34/1 40/1 0/1" } };
  const url = await uploadImage(createImage().withExif(exif).jpeg());
  expect(await fetchMetadata(url)).not.toHaveProperty("exif");
  expect(await fetchMetadata(thumbnailUrl(url))).not.toHaveProperty("exif");
});

test("transparent pixels become white", async () => {
  const url = await uploadImage(createImage(8, 8, "transparent").png());
  const pixels = await (await downloadImage(url)).raw().toBuffer();
  expect([...pixels.subarray(0, 3)]).toEqual([255, 255, 255]);
});

test.each([
  ["an empty file", async () => Buffer.alloc(0)],
  ["plain text", async () => Buffer.from("not an image")],
  [
    "an SVG",
    async () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
  ],
  ["a GIF", () => createImage().gif().toBuffer()],
  [
    "a truncated JPEG",
    async () => (await createImage(800, 600).jpeg().toBuffer()).subarray(0, 1000),
  ],
  ["a truncated PNG", async () => (await createImage(800, 600).png().toBuffer()).subarray(0, 1000)],
])("%s is rejected as unreadable", async (_description, createBytes) => {
  expect(await getUploadErrorCode(await createBytes())).toBe("unreadable_photo");
});

test("a file of exactly 10 MB is accepted", async () => {
  const response = await injectPhoto(member, await createPaddedJpeg(TEN_MEGABYTES));
  expect(response.statusCode).toBe(201);
});

test.each([1, 100_000])("a file %i bytes over 10 MB is rejected", async (excessBytes) => {
  const bytes = await createPaddedJpeg(TEN_MEGABYTES + excessBytes);
  expect(await getUploadErrorCode(bytes)).toBe("photo_too_large");
});

test("an image over 50 megapixels is rejected", async () => {
  const bytes = await createImage(10_000, 5001).jpeg({ optimiseCoding: false }).toBuffer();
  expect(await getUploadErrorCode(bytes)).toBe("photo_too_large");
});

test("a rejected upload leaves no file", async () => {
  const expectedFileNames = await readdir(server.photoDirectory);
  await injectPhoto(member, Buffer.from("not an image"));
  expect(await readdir(server.photoDirectory)).toEqual(expectedFileNames);
});

const FILE_PART =
  '--b\r\nContent-Disposition: form-data; name="photo"; filename="a.jpg"\r\n\r\nabc';

test.each([
  ["a JSON body", "application/json", "{}"],
  ["a missing boundary", "multipart/form-data", "abc"],
  ["a form without parts", "multipart/form-data; boundary=b", "--b--\r\n"],
  ["an unterminated part", "multipart/form-data; boundary=b", FILE_PART],
])("%s is invalid input", async (_description, contentType, body) => {
  const headers = { "content-type": contentType };
  const response = await member.inject({ method: "POST", url: "/photos", headers, body });
  expect(response.json().code).toBe("invalid_input");
});

test("a guest cannot upload", async () => {
  const response = await injectPhoto(server.guest, await createImage().jpeg().toBuffer());
  expect(response.json().code).toBe("sign_in_required");
});

test("a suspended member cannot upload", async () => {
  const moderator = await server.newMember({ moderator: true });
  await moderator.call(suspendMember, { params: { id: member.id } });
  expect(await getUploadErrorCode(await createImage().jpeg().toBuffer())).toBe("suspended");
});

test("the 151st upload in an hour is rate limited", async () => {
  for (let index = 0; index < 150; index++) expect(await uploadTestPhoto(member)).toBeDefined();
  expect(await getUploadErrorCode(await createImage().jpeg().toBuffer())).toBe("rate_limited");
});

test.each([
  ["its uploader", () => member, 304],
  ["a guest", () => server.guest, 404],
])(
  "revalidating a draft as %s follows its visibility",
  async (_viewer, getCaller, expectedStatus) => {
    const url = await uploadTestPhoto(member);
    const headers = { "if-none-match": (await member.inject({ url })).headers.etag };
    expect((await getCaller().inject({ url, headers })).statusCode).toBe(expectedStatus);
  },
);
