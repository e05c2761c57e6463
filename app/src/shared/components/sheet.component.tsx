import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { loadLater } from '../utils/load-later.util';
import { Button } from './button.component';
import { ErrorNotice } from './notice.component';
import type { SheetPanelProps } from './sheet-panel.component';
import { Text } from './text.component';

// The gesture library stays out of the cold start.
const SheetPanel = loadLater(() => import('./sheet-panel.component'));

interface Props extends SheetPanelProps {
  open: boolean;
}

export function Sheet({ open, ...panel }: Props) {
  return open ? <SheetPanel {...panel} /> : null;
}

interface ConfirmProps extends Omit<Props, 'children'> {
  text: string;
  confirmLabel: string;
  onConfirm: () => void;
  danger?: boolean;
  busy?: boolean;
  error?: unknown;
  children?: ReactNode;
}

export function ConfirmSheet({
  text,
  confirmLabel,
  onConfirm,
  danger,
  busy,
  error,
  children,
  ...sheet
}: ConfirmProps) {
  const { t } = useTranslation();
  return (
    <Sheet {...sheet}>
      <Text>{text}</Text>
      {children}
      <ErrorNotice error={error} />
      <Button
        look={danger ? 'danger' : 'primary'}
        label={confirmLabel}
        busy={busy}
        onPress={() => onConfirm()}
      />
      <Button
        look="quiet"
        label={t('common.cancel')}
        disabled={busy}
        onPress={sheet.onClose}
      />
    </Sheet>
  );
}
