/**
 * Tabs share localStorage, and two outboxes in it would overwrite each other. Web Locks are withheld from a page
 * on plain HTTP, so an empty IndexedDB database is the lock: an upgrade waits until every other connection has
 * closed, and the tab that made the upgrade keeps its own open for as long as it lives.
 */

const lock_name = "tapline-one-tab";

/** Also keeps the connection from the garbage collector, which would close it. */
let claim: Promise<IDBDatabase> | null = null;

function connect(version?: number): Promise<{ connection: IDBDatabase; upgraded: boolean }> {
  return new Promise((resolve, reject) => {
    const request = indexedDB.open(lock_name, version);
    let upgraded = false;
    request.onupgradeneeded = () => (upgraded = true);
    request.onsuccess = () => resolve({ connection: request.result, upgraded });
    request.onerror = () => reject(request.error);
  });
}

async function takeLock(version?: number): Promise<IDBDatabase> {
  try {
    const { connection, upgraded } = await connect(version);
    if (upgraded) return connection;
    connection.close();
    return takeLock(connection.version + 1);
  } catch (error) {
    const overtaken = error instanceof DOMException && error.name === "VersionError";
    if (overtaken) return takeLock();
    throw error;
  }
}

export async function claimStorage(): Promise<void> {
  claim ??= takeLock();
  await claim;
}
