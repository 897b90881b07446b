import type {ProblemCode} from '../../i18n';
import type {TransferRecord} from '../../transfer';

export function problemOf({
  direction,
  failureReason,
}: TransferRecord): ProblemCode | null {
  // The recipient is the one who gave no response, so it reads differently.
  const isOwnSilence =
    direction === 'receive' && failureReason === 'noResponse';
  return isOwnSilence ? 'unanswered' : failureReason;
}
