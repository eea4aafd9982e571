import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

import { nativeLocalFiles } from './localFiles';

jest.mock('expo-image', () => ({
  Image: { clearDiskCache: jest.fn(), clearMemoryCache: jest.fn() },
}));

function createCachedFile(directoryName: string): File {
  const directory = new Directory(Paths.cache, directoryName);
  directory.create();
  const file = new File(directory, 'file');
  file.create();
  return file;
}

test('deleteCachedPhotos deletes photos and keeps other cached files', async () => {
  const files = ['Camera', 'ImageManipulator', 'Fonts'].map(createCachedFile);

  await nativeLocalFiles.deleteCachedPhotos();

  expect(files.map((file) => file.exists)).toEqual([false, false, true]);
  expect(Image.clearDiskCache).toHaveBeenCalledTimes(1);
});
