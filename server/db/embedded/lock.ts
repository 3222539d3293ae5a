import { createHash } from "node:crypto";
import { once } from "node:events";
import { mkdir, mkdtemp, realpath, rm, symlink } from "node:fs/promises";
import { connect, createServer, type Server, type Socket } from "node:net";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { lock } from "proper-lockfile";

/**
 * The process that has a data folder listens on a socket in it. The system closes the socket when the process
 * dies, so the lock never outlives a crash, and never lapses while the process is only busy.
 */
const socketName = "server.sock";

/** A socket's path holds about 100 bytes, so a deep folder is reached through a short link. */
async function atSocket<Result>(
  data_dir: string,
  open: (address: string) => Promise<Result>,
): Promise<Result> {
  const real_dir = await realpath(data_dir);
  if (process.platform === "win32") {
    return open(`\\\\.\\pipe\\tapline-${createHash("sha256").update(real_dir).digest("hex")}`);
  }
  const address = join(real_dir, socketName);
  if (Buffer.byteLength(address) < 100) return open(address);
  const link_dir = await mkdtemp(join(tmpdir(), "tapline-"));
  await symlink(real_dir, join(link_dir, "data"));
  return open(join(link_dir, "data", socketName)).finally(() => rm(link_dir, { recursive: true }));
}

/** A connection to the process that has the folder, or null if none does. */
export function reachHolder(data_dir: string): Promise<Socket | null> {
  return atSocket(data_dir, async (address) => {
    const socket = connect(address);
    try {
      await once(socket, "connect");
      return socket;
    } catch (error) {
      if (["ENOENT", "ECONNREFUSED"].includes((error as NodeJS.ErrnoException).code ?? "")) return null;
      throw error;
    }
  });
}

/** Closing the returned listener gives the folder up. */
export async function lockDataDir(data_dir: string): Promise<Server> {
  await mkdir(data_dir, { recursive: true, mode: 0o700 }).catch(({ code }: NodeJS.ErrnoException) => {
    throw new Error(`DATA_DIR: ${data_dir} can't be made (${code})`);
  });
  // Held only for a moment, so that two servers starting together can't both clear a dead one's socket.
  const endTurn = await lock(data_dir, {
    lockfilePath: join(data_dir, "starting.lock"),
    stale: 5000,
    retries: { retries: 70, factor: 1, minTimeout: 100 },
  }).catch(({ code }: NodeJS.ErrnoException) => {
    throw new Error(`DATA_DIR: ${data_dir} can't be locked (${code})`);
  });
  try {
    const holder = await reachHolder(data_dir);
    if (holder) {
      holder.destroy();
      throw new Error(`DATA_DIR: ${data_dir} is in use by another Tapline server`);
    }
    await rm(join(data_dir, socketName), { force: true });
    const server = createServer((socket) => socket.on("error", () => socket.destroy()).resume());
    await atSocket(data_dir, (address) => once(server.listen(address), "listening"));
    return server;
  } finally {
    await endTurn();
  }
}
