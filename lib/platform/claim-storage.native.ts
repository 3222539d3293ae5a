/** A phone runs one copy of the app, so its storage is never shared. */
export function claimStorage(): Promise<void> {
  return Promise.resolve();
}
