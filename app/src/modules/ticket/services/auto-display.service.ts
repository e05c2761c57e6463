export function readAutoDisplayPassId(): string | undefined {
  return undefined;
}
