import type {
  Refusal,
  RefusalCode,
  RefusalDetails,
} from '@railticket/contract';

export class RefusalError extends Error {
  override readonly name = 'RefusalError';
  readonly code: RefusalCode;
  readonly details: RefusalDetails | undefined;

  constructor(code: RefusalCode, details?: RefusalDetails) {
    super(code);
    this.code = code;
    this.details = details;
  }
}

/** Rules answer with a refusal as a value: an error's stack costs more than a quote. */
export const isRefusal = (answer: object): answer is Refusal =>
  'code' in answer;

export function orRefuse<Answer extends object>(
  answer: Answer | Refusal,
): Answer {
  if (isRefusal(answer)) {
    throw new RefusalError(answer.code, answer.details);
  }
  return answer;
}
