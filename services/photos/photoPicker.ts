/** What FormData takes as a file: a Blob or, in React Native, a description of a local file. */
type FilePart = Blob | { uri: string; name: string; type: string };

/** A picked photo is known by a local address, which stays valid across restarts and updates. */
export interface PhotoPicker {
  /** Opens the system's picker, and resolves to the addresses of the chosen photos. */
  pick(limit: number): Promise<string[]>;
  /** Prompts if the system allows it, and resolves to whether the camera may be used. */
  requestCameraPermission(): Promise<boolean>;
  /** Opens the camera, and resolves to one address, or to none if cancelled. */
  takePhoto(): Promise<string[]>;
  /** Resolves to the photos of a `pick` or `takePhoto` at `launchedAt`, during which Android killed the app. */
  recoverPhotos(launchedAt: number): Promise<string[]>;
  /** Returns the URI that displays `address`. Any other URI or URL is returned unchanged. */
  resolveUri(address: string): string;
  /** A picked photo as a JPEG no larger than the server keeps. */
  shrink(address: string): Promise<FilePart>;
  /** Deletes the app's copy of each picked photo for which `isInUse` returns false. */
  deleteUnusedPhotos(isInUse: (address: string) => boolean): Promise<void>;
}
