/** Many browsers have no share sheet; all have a clipboard. */
export async function shareText(message: string): Promise<'shared' | 'copied'> {
  await navigator.clipboard.writeText(message);
  return 'copied';
}
