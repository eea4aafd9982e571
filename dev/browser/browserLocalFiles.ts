import type { LocalFiles } from '@/lib/services/localFiles';

export const browserLocalFiles: LocalFiles = {
  openFile: async (uri) => (await fetch(uri)).blob(),
  deleteCachedPhotos: () => Promise.resolve(),
};
