/** Files that all server processes share. A name may start with one directory, as in `a/b`. */
export interface FileStore {
  /** A local directory for uploads that are still being received or converted. */
  temporaryDirectory: string;
  /** Resolves once `bytes` is durable. */
  writeFile(name: string, bytes: Buffer): Promise<void>;
  /** Resolves to undefined if no file has this `name`. */
  readFile(name: string): Promise<Buffer | undefined>;
  /** Resolves to the names in `directory`, without that prefix. */
  listFiles(directory: string): Promise<string[]>;
  /** Also succeeds if no file has this `name`. */
  deleteFile(name: string): Promise<void>;
  /** Rejects if the store is unreachable, read-only or full. */
  checkWritable(): Promise<void>;
}
