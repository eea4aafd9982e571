import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

/** Where expo-camera, expo-image-picker and expo-image-manipulator write, below the cache. */
const PHOTO_DIRECTORY_NAMES = ['Camera', 'ImagePicker', 'ImageManipulator'];

export interface LocalFiles {
  /** Returns the file at `uri` as a value that a multipart request can carry. */
  openFile(uri: string): Promise<Blob>;
  /** Deletes every photo that was captured, picked, cropped or downloaded. */
  deleteCachedPhotos(): Promise<void>;
}

export const nativeLocalFiles: LocalFiles = {
  openFile: (uri) => Promise.resolve(new File(uri)),

  async deleteCachedPhotos() {
    for (const name of PHOTO_DIRECTORY_NAMES) {
      const directory = new Directory(Paths.cache, name);
      if (directory.exists) directory.delete();
    }
    await Promise.all([Image.clearDiskCache(), Image.clearMemoryCache()]);
  },
};
