/** A small file outside the system backup, which tells this install from a restored one. */
export interface InstallMarker {
  /** Makes an id only where the file is missing. Rejects where it cannot be read. */
  getInstallId(): Promise<string>;
  savePurchaseToken(token: string): Promise<void>;
}
