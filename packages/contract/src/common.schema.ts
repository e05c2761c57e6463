import * as z from 'zod';

export const calendarDate = z.iso.date();
export const instant = z.iso.datetime();
export const uuid = z.guid().toLowerCase();
export const yen = z.int().nonnegative();
export const packId = z.string().min(1).max(200);
export const done = z.object({});
export const byUuid = z.object({ id: uuid });

/** Anything the pack names, in both languages. */
export const named = z.object({ name: z.string(), nameEn: z.string() });
export type Named = z.infer<typeof named>;

/**
 * The railway's offsets from UTC, oldest first; each holds from `since` (epoch
 * milliseconds) on. Phones get these because their time zone data is not dependable.
 */
export const zoneOffsets = z
  .array(z.object({ since: z.number(), minutes: z.int() }))
  .min(1);
export type ZoneOffsets = z.infer<typeof zoneOffsets>;
