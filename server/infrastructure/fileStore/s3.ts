import { tmpdir } from "node:os";
import { S3mini } from "s3mini";

import { checkDirectoryWritable } from "./directory";
import type { FileStore } from "./store";

const REQUEST_TIMEOUT_MS = 20_000;
/** For each page of a listing. After a database restart, every query waits for two listings. */
const LIST_TIMEOUT_MS = 2000;
const PROBE_KEY = "health-check";
/** Stores charge for each write, and anyone can request `/health`. */
const PROBE_INTERVAL_MS = 15_000;

interface S3Bucket {
  /** The bucket's URL, in path style or virtual-hosted style. */
  endpoint: string;
  region: string;
  accessKeyId: string;
  secretAccessKey: string;
}

export function createS3Store(bucket: S3Bucket): FileStore {
  const client = new S3mini({ ...bucket, requestAbortTimeout: REQUEST_TIMEOUT_MS });
  const listClient = new S3mini({ ...bucket, requestAbortTimeout: LIST_TIMEOUT_MS });
  const temporaryDirectory = tmpdir();
  let probe: { result: Promise<void>; expiresAt: number } | undefined;

  async function writeFile(name: string, bytes: Buffer): Promise<void> {
    const response = await client.putObject(name, bytes);
    // An unread body would keep the connection out of the pool.
    await response.arrayBuffer();
  }

  function probeBucket(): Promise<void> {
    if (!probe || probe.expiresAt <= performance.now()) {
      const result = writeFile(PROBE_KEY, Buffer.from("ok"));
      probe = { result, expiresAt: performance.now() + PROBE_INTERVAL_MS };
    }
    return probe.result;
  }

  return {
    temporaryDirectory,
    writeFile,
    async readFile(name) {
      const bytes = await client.getObjectArrayBuffer(name);
      return bytes ? Buffer.from(bytes) : undefined;
    },
    async listFiles(directory) {
      const prefix = `${directory}/`;
      const objects = await listClient.listObjects("/", prefix);
      if (!objects) throw new Error(`The bucket at ${bucket.endpoint} does not exist.`);
      return objects.map(({ Key }) => Key.slice(prefix.length));
    },
    async deleteFile(name) {
      await client.deleteObject(name);
    },
    async checkWritable() {
      await Promise.all([probeBucket(), checkDirectoryWritable(temporaryDirectory)]);
    },
  };
}
