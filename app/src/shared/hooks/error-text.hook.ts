import type { Refusal } from '@railticket/contract';
import { ApiError } from '../../core/api-error.util';
import { StorageError } from '../../core/storage-error.util';
import { formatKm, formatYen } from '../utils/format.util';
import type { Wording } from '../utils/wording.util';
import { useWording } from './wording.hook';

const isRefusal = (error: unknown): error is Refusal =>
  typeof error === 'object' &&
  error !== null &&
  !(error instanceof Error) &&
  'code' in error;

function ageContext({ minAge, maxAge }: NonNullable<Refusal['details']>) {
  if (minAge === undefined) {
    return maxAge === undefined ? undefined : 'upTo';
  }
  return maxAge === undefined ? 'from' : 'between';
}

function errorText(error: unknown, { t, date }: Wording): string {
  if (!(error instanceof ApiError) && !isRefusal(error)) {
    return t(
      error instanceof StorageError ? 'errors.storage' : 'errors.internal',
    );
  }
  const details = error.details ?? {};
  const {
    operatingKm = 0,
    limitKm,
    priceYen = 0,
    firstDate,
    lastDate,
    retryAfterSeconds = 60,
  } = details;
  return t(`errors.${error.code}`, {
    ...details,
    context: details.reason ?? ageContext(details),
    day: details.date && date(details.date),
    km: formatKm(operatingKm),
    limit: `${limitKm}\u00a0km`,
    price: formatYen(priceYen),
    first: firstDate && date(firstDate),
    last: lastDate && date(lastDate),
    minutes: Math.ceil(retryAfterSeconds / 60),
  });
}

/** Words a thrown error, or a `Refusal` from a reply. */
export function useErrorText() {
  const wording = useWording();
  return (error: unknown) => errorText(error, wording);
}
