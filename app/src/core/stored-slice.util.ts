import * as z from 'zod';

type StoredFields = Record<string, unknown>;

export interface SliceStorage<State = StoredFields> {
  /**
   * Only these fields are stored. Each is restored as its schema reads it, and
   * a damaged one starts from its default, which costs the others nothing.
   */
  fields: { [Field in keyof State]?: z.ZodType };
  /**
   * The first leads from format 1 to format 2, and so on. A step gets whatever
   * is on the disk, damaged or not, so it must not throw.
   */
  migrations?: ((older: StoredFields) => StoredFields)[];
}

/** Marks a slice as kept on the device. Any other slice lives in memory. */
export const stored = <Slice extends { getInitialState: () => object }>(
  slice: Slice,
  storage: SliceStorage<ReturnType<Slice['getInitialState']>>,
) => Object.assign(slice, { storage });

/** A list that loses only its damaged entries. */
export const soundEntries = (entry: z.ZodType) =>
  z
    .array(z.unknown())
    .transform(entries =>
      entries.filter(each => entry.safeParse(each).success),
    );

/** Entries that the slice parses when one is read, which keeps that out of the start. */
export const unparsedById = z.record(z.string(), z.unknown());
