import { useLinks } from '../../link/repositories/link.repository';

/** The name on a linked account. */
export const useRiderName = (userId?: string) =>
  useLinks().data?.find(({ other }) => other.id === userId)?.other.nameKanji;
