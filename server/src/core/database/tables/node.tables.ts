export interface NodeTables {
  /** The running nodes. `pack` is JSON: the digest of each edition of its network pack. */
  nodes: { id: string; host: string; pack: string; expiresAt: number };
}
