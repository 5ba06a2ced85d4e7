import { EventEmitter, once } from "node:events";
import fs from "node:fs/promises";
import { connect } from "node:net";

import { injectPhoto } from "@/dev/server/photoUpload";
import { convertPhoto } from "@/server/services/photos/convert";
import { createFairQueue } from "@/server/services/photos/fairQueue";
import { createImage, uploadTestPhoto } from "@/test-utils/photos";
import { setUpTestServer } from "@/test-utils/server";
import { waitUntil } from "@/test-utils/waitUntil";

jest.mock("@/server/services/photos/convert", () => ({
  convertPhoto: jest.fn(jest.requireActual("@/server/services/photos/convert").convertPhoto),
}));

const MEGABYTE = 1024 * 1024;

const server = setUpTestServer({ logLevel: "silent" });
let member, socket, serverSocket, responseText;

beforeAll(() => server.app.listen({ host: "127.0.0.1", port: 0 }));
beforeEach(async () => {
  member = await server.newMember();
  responseText = "";
  socket = connect(server.app.server.address().port, "127.0.0.1");
  socket.on("data", (chunk) => (responseText += chunk));
  [serverSocket] = await once(server.app.server, "connection");
});
afterEach(() => socket.destroy());

/** Uses chunked encoding, so that the server cannot refuse the upload by its Content-Length. */
function formatUpload(fieldName, byteCount) {
  const disposition = `Content-Disposition: form-data; name="${fieldName}"; filename="a.jpg"`;
  const body = ["--b", disposition, "", "x".repeat(byteCount), "--b--", ""].join("\r\n");
  const head = [
    "POST /photos HTTP/1.1",
    "Host: localhost",
    `Authorization: Bearer ${member.token}`,
    "Content-Type: multipart/form-data; boundary=b",
    "Transfer-Encoding: chunked",
  ];
  return [...head, "", body.length.toString(16), body, "0", "", ""].join("\r\n");
}

const listStatuses = () => responseText.match(/(?<=HTTP\/1\.1 )\d+/g) ?? [];

test.each([
  ["a wrong field name", "file", MEGABYTE, "400"],
  ["too many bytes", "photo", 12 * MEGABYTE, "413"],
])(
  "the connection serves its next request after an upload with %s",
  async (_description, fieldName, byteCount, expectedStatus) => {
    socket.write(formatUpload(fieldName, byteCount));
    socket.write("GET /posts HTTP/1.1\r\nHost: localhost\r\n\r\n");
    await waitUntil(() => listStatuses().length === 2);
    expect(listStatuses()).toEqual([expectedStatus, "200"]);
  },
);

test("an upload in progress has no file in the photo directory", async () => {
  const expectedFileNames = await fs.readdir(server.photoDirectory);
  const writeFile = jest.spyOn(fs, "writeFile");
  socket.write(formatUpload("photo", MEGABYTE).slice(0, MEGABYTE / 2));
  await waitUntil(() => writeFile.mock.calls.length > 0);
  writeFile.mockRestore();
  expect(await fs.readdir(server.photoDirectory)).toEqual(expectedFileNames);
});

test("a queued upload whose client has disconnected is not converted", async () => {
  const events = new EventEmitter();
  convertPhoto.mockClear().mockImplementationOnce(async () => {
    await once(events, "resume");
    return { full: Buffer.alloc(1), thumbnail: Buffer.alloc(1) };
  });
  const firstUpload = uploadTestPhoto(member);
  await waitUntil(() => convertPhoto.mock.calls.length === 1);
  const writeFile = jest.spyOn(fs, "writeFile");
  socket.write(formatUpload("photo", 100));
  await waitUntil(() => writeFile.mock.results.length > 0);
  await writeFile.mock.results[0].value;
  writeFile.mockRestore();

  socket.destroy();
  await once(serverSocket, "close");
  events.emit("resume");
  await Promise.all([firstUpload, uploadTestPhoto(member)]);

  expect(convertPhoto).toHaveBeenCalledTimes(2);
});

test("the conversion queue alternates between members", async () => {
  const queueTask = createFairQueue();
  const startOrder = [];
  const ownerIds = ["a", "a", "a", "b", "b", "c"];
  await Promise.all(ownerIds.map((id) => queueTask(id, async () => startOrder.push(id))));
  expect(startOrder).toEqual(["a", "b", "c", "a", "b", "a"]);
});

test("an upload gets 503 when the disk is full", async () => {
  const error = Object.assign(new Error("no space left"), { code: "ENOSPC", syscall: "write" });
  const writeFile = jest.spyOn(fs, "writeFile").mockRejectedValue(error);
  const response = await injectPhoto(member, await createImage().jpeg().toBuffer());
  writeFile.mockRestore();
  expect(response.statusCode).toBe(503);
});

test("/health is 503 when the disk is full", async () => {
  const statfs = jest.spyOn(fs, "statfs").mockResolvedValue({ bavail: 0, bsize: 4096 });
  const response = await server.app.inject("/health");
  statfs.mockRestore();
  expect(response.statusCode).toBe(503);
});
