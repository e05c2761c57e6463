import type { Ticket } from '@railticket/contract';
import { useMutation } from '@tanstack/react-query';
import { shareFile } from '../../../../core/share-file.service';
import { showToast } from '../../../../shared/components/toast.component';
import { useWording } from '../../../../shared/hooks/wording.hook';
import { useTrip } from '../../hooks/trip.hook';
import {
  readReceipts,
  useReceipts,
} from '../../repositories/receipt.repository';
import { receiptText } from '../../utils/receipt-text.util';

/** The receipts of a ticket's whole trip. */
export function useReceiptViewModel(ticket: Ticket) {
  const wording = useWording();
  const trip = useTrip(ticket);
  const query = useReceipts(
    trip.ids,
    trip.tickets.map(({ version }) => version),
  );
  const sharing = useMutation({
    async mutationFn() {
      // The file is kept as proof, so it says how things stand at this moment.
      const [{ buildReceiptPdf }, receipts] = await Promise.all([
        import('../../services/receipt-pdf.service'),
        readReceipts(trip.ids),
      ]);
      const { bytes, whole } = await buildReceiptPdf(
        receipts.map(receipt => receiptText(receipt, wording)),
      );
      if (!whole) {
        showToast(wording.t('ticket.receipt.numbered'), 'warning');
      }
      await shareFile(
        `receipt-${receipts[0]!.ticketNumber}.pdf`,
        'application/pdf',
        bytes,
      );
    },
    onSuccess() {
      query.refetch();
    },
  });
  const receipts = query.isError ? undefined : query.data;
  // The screen starts at the ticket that was asked about. The file keeps the order of travel.
  const first = trip.ids.indexOf(ticket.id);
  const shown = receipts && [
    ...receipts.slice(first),
    ...receipts.slice(0, first),
  ];
  return {
    texts: {
      ...query,
      data: shown?.map(receipt => receiptText(receipt, wording)),
    },
    pdf: receipts && {
      count: receipts.length,
      busy: sharing.isPending,
      error: sharing.error,
      share: () => sharing.mutate(),
    },
  };
}
