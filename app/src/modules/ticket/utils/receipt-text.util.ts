import type { Receipt } from '@railticket/contract';
import { formatYen } from '../../../shared/utils/format.util';
import type { Wording } from '../../../shared/utils/wording.util';
import { deductionLines, refundNote } from './money-text.util';
import {
  formatTicketNumber,
  fullPeriod,
  presentLines,
} from './ticket-format.util';

function statusOf({ refunded, refund }: Receipt) {
  if (refunded) {
    return 'ticket.state.refunded';
  }
  return refund ? 'ticket.receipt.moneyReturned' : 'ticket.receipt.notRefunded';
}

/** A receipt in words, for the screen and the PDF alike. */
export function receiptText(receipt: Receipt, wording: Wording) {
  const { t, date, name } = wording;
  const { issuer, returnedYen, refund, refundSum } = receipt;
  return {
    title: t('ticket.receipt.title'),
    amount: formatYen(receipt.amountYen),
    tax: t('ticket.receipt.tax', {
      percent: receipt.taxPercent,
      tax: formatYen(receipt.taxYen),
    }),
    refunded: receipt.refunded ? t('ticket.state.refunded') : undefined,
    demo: receipt.demo ? t('ticket.receipt.demo') : undefined,
    numbered: {
      label: t('ticket.receipt.note'),
      value: t('ticket.receipt.numbered'),
    },
    sections: [
      presentLines([
        [
          t('ticket.receipt.name'),
          name({ name: receipt.ticketName, nameEn: receipt.ticketNameEn }),
        ],
        [
          t('ticket.receipt.section'),
          name({ name: receipt.section, nameEn: receipt.sectionEn }),
        ],
        [t('ticket.detail.validity'), fullPeriod(receipt, wording)],
        [t('ticket.receipt.holder'), receipt.holderName],
        [
          t('ticket.receipt.travellers'),
          t('ticket.receipt.people', { count: receipt.travellers }),
        ],
        [t('ticket.detail.number'), formatTicketNumber(receipt.ticketNumber)],
      ]),
      presentLines([
        [t('ticket.receipt.purchaseDate'), date(receipt.purchaseDate, 'full')],
        [
          t('ticket.receipt.method'),
          t(`ticket.receipt.methods.${receipt.method}`),
        ],
        [t('ticket.receipt.status'), t(statusOf(receipt))],
        ...(refundSum ? deductionLines(refundSum, wording) : []).map(
          ({ label, value }): [string, string] => [label, value],
        ),
        [
          t('ticket.refund.returned'),
          returnedYen !== undefined && formatYen(returnedYen),
        ],
        [
          t('ticket.receipt.note'),
          refund &&
            (refund.state !== 'returned' || refund.reason !== 'rider') &&
            refundNote(refund, wording, !receipt.refunded),
        ],
      ]),
      presentLines([
        [t('ticket.receipt.issueDate'), date(receipt.issueDate, 'full')],
        [t('ticket.receipt.issuer'), name(issuer)],
        [t('ticket.receipt.registration'), issuer.registrationNumber],
      ]),
    ],
  };
}

export type ReceiptText = ReturnType<typeof receiptText>;
