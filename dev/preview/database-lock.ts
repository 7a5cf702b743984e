/**
 * Resolves once this tab may open the database, which only one tab can. The lock is held until the
 * tab closes or reloads. The module has no imports, so Fast Refresh never requests the lock again.
 */
export const databaseLock = new Promise<void>((resolve) => {
  if (!isSecureContext) {
    throw new Error(`origin=${location.origin} is not a secure context; use localhost`);
  }
  void navigator.locks.request('regulars-database', () => {
    resolve();
    return new Promise<never>(() => undefined);
  });
});
