/** A flat collection of files that all server processes share. */
export interface FileStore {
  /** A local directory for uploads that are still being received or converted. */
  temporaryDirectory: string;
  /** Resolves once `bytes` is durable. */
  writeFile(name: string, bytes: Buffer): Promise<void>;
  /** Resolves to undefined if no file has this `name`. */
  readFile(name: string): Promise<Buffer | undefined>;
  /** Also succeeds if no file has this `name`. */
  deleteFile(name: string): Promise<void>;
  /** Rejects if the store is unreachable, read-only or full. */
  checkWritable(): Promise<void>;
}
