/** What FormData takes as a file: a Blob or, in React Native, a description of a local file. */
type FilePart = Blob | { uri: string; name: string; type: string };

export interface PhotoPicker {
  /** Opens the system's picker, and gives the local addresses of the chosen photos. */
  pick(limit: number): Promise<string[]>;
  /** A picked photo as a JPEG no larger than the server keeps. */
  shrink(uri: string): Promise<FilePart>;
}
