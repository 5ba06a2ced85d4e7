import path from "node:path";

interface PhotoPaths {
  /** The bytes as received. This file exists only during conversion. */
  upload: string;
  full: string;
  thumbnail: string;
}

export function getPhotoPaths(photoDirectory: string, photoId: string): PhotoPaths {
  const prefix = path.join(photoDirectory, photoId);
  return {
    upload: `${prefix}.upload`,
    full: `${prefix}.jpg`,
    thumbnail: `${prefix}.thumbnail.jpg`,
  };
}
