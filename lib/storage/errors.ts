export class StorageUnreadable extends Error {
  constructor(cause: unknown) {
    super("This phone's storage can't be read just now. Nothing was changed; try again.", { cause });
  }
}

export class StorageUnwritable extends Error {
  constructor(cause: unknown) {
    super("This phone's storage is full or not working. Sync, or free some space.", { cause });
  }
}

/** A failed read is never taken for an empty store. */
export function mustRead<Value>(read: Promise<Value>): Promise<Value> {
  return read.catch((cause: unknown) => {
    throw new StorageUnreadable(cause);
  });
}

export function succeeds(call: Promise<unknown>): Promise<boolean> {
  return call.then(
    () => true,
    () => false,
  );
}
