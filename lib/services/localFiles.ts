import { File } from 'expo-file-system';

export interface LocalFiles {
  /** Returns the file at `uri` as a value that a multipart request can carry. */
  openFile(uri: string): Promise<Blob>;
}

export const nativeLocalFiles: LocalFiles = {
  openFile: (uri) => Promise.resolve(new File(uri)),
};
