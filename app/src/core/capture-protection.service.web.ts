/** A page can neither block nor see a screenshot. The moving band and the clock remain. */
export function blockCaptures(_onAttempt: () => void): () => void {
  return () => {};
}
