import { useMutation } from '@tanstack/react-query';
import { shareFile } from '../../../../core/share-file.service';
import { showToast } from '../../../../shared/components/toast.component';
import { useWording } from '../../../../shared/hooks/wording.hook';
import { useReceipt } from '../../repositories/receipt.repository';
import { receiptText } from '../../utils/receipt-text.util';

export function useReceiptViewModel(ticketId: string) {
  const wording = useWording();
  const query = useReceipt(ticketId);
  const receipt = query.data;
  const sharing = useMutation({
    async mutationFn(shared: NonNullable<typeof receipt>) {
      const { buildReceiptPdf } =
        await import('../../services/receipt-pdf.service');
      const text = receiptText(shared, wording);
      const { bytes, whole } = await buildReceiptPdf(text);
      if (!whole) {
        showToast(text.numbered.value, 'warning');
      }
      await shareFile(
        `receipt-${shared.ticketNumber}.pdf`,
        'application/pdf',
        bytes,
      );
    },
  });
  return {
    text: { ...query, data: receipt && receiptText(receipt, wording) },
    pdf: receipt && {
      busy: sharing.isPending,
      error: sharing.error,
      share: () => sharing.mutate(receipt),
    },
  };
}
