import { useQuery } from '@tanstack/react-query';
import { linksQuery } from '../../link/repositories/link.repository';

/** The name on a linked account. */
export function useRiderName(userId?: string) {
  const { data } = useQuery({ ...linksQuery, enabled: userId !== undefined });
  return (
    data?.find(({ other }) => userId && other?.id === userId)?.other
      ?.nameKanji ?? undefined
  );
}
