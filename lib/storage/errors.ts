export class StorageWriteError extends Error {
  constructor(cause: unknown) {
    super('AsyncStorage write failed and no cached value is left to evict', { cause });
    this.name = 'StorageWriteError';
  }
}

/** Resolves to false, instead of rejecting, when `write` fails for lack of space. */
export async function attemptWrite(write: Promise<void>): Promise<boolean> {
  try {
    await write;
    return true;
  } catch (error) {
    if (error instanceof StorageWriteError) return false;
    throw error;
  }
}
