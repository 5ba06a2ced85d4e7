export function getPhotoFileNames(photoId: string): Record<"full" | "thumbnail", string> {
  return { full: `${photoId}.jpg`, thumbnail: `${photoId}.thumbnail.jpg` };
}
