/**
 * Each slice's state, by its name. The store is built above the modules, so
 * `store/slices.constant.ts` fills this in, and no lower layer has to import it.
 */
// eslint-disable-next-line @typescript-eslint/no-empty-object-type -- See above.
export interface RootState {}
