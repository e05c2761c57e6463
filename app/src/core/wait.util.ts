export const wait = (ms: number) =>
  new Promise<void>(resolve => setTimeout(resolve, ms));

const FIRST_PAUSE_MS = 100;
const LONGEST_PAUSE_MS = 2000;

/** For device reads that fail now and then, such as the keychain just after a restart. */
export async function retry<T>(
  read: () => Promise<T>,
  tries = Infinity,
): Promise<T> {
  for (let failures = 0; ; failures++) {
    try {
      return await read();
    } catch (error) {
      if (failures + 1 >= tries) {
        throw error;
      }
      await wait(Math.min(FIRST_PAUSE_MS * 2 ** failures, LONGEST_PAUSE_MS));
    }
  }
}
