/** The device could not store a change. */
export class StorageError extends Error {}
