export class StorageWriteError extends Error {
  constructor(cause: unknown) {
    super('AsyncStorage write failed and no cached value is left to evict', { cause });
    this.name = 'StorageWriteError';
  }
}
