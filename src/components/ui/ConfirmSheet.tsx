import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { Notice } from './Notice';
import { Sheet, type SheetProps } from './Sheet';
import { Row } from './Stack';
import { Text } from './Text';

export interface ConfirmSheetProps extends Omit<SheetProps, 'footer' | 'pinned'> {
  message?: string;
  confirmLabel: string;
  onConfirm: () => void;
  cancelLabel?: string;
  danger?: boolean;
  busy?: boolean;
  disabled?: boolean;
  error?: string | null;
}

export function ConfirmSheet({
  message,
  confirmLabel,
  onConfirm,
  cancelLabel,
  danger = true,
  busy,
  disabled,
  error,
  children,
  ...sheet
}: ConfirmSheetProps) {
  const { t } = useTranslation();
  const footer = (
    <>
      {error ? <Notice tone="loss" message={error} /> : null}
      <Row gap="md" wrap>
        <Button grow variant="secondary" label={cancelLabel ?? t('cancel')} onPress={sheet.onClose} />
        <Button
          grow
          variant={danger ? 'danger' : 'primary'}
          label={confirmLabel}
          onPress={onConfirm}
          {...{ busy, disabled }}
        />
      </Row>
    </>
  );
  return (
    <Sheet {...sheet} footer={footer}>
      {message ? <Text tone="neutral">{message}</Text> : null}
      {children}
    </Sheet>
  );
}
