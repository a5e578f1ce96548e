import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Banner } from './banner';
import { Button, IconButton } from './button';
import { Details, type Detail } from './details';
import { Row, Stack } from './layout';
import { SheetPanel } from './sheet-panel';
import { SurfaceInk, Text } from './text';
import { space } from './theme';

export interface SheetProps {
  visible: boolean;
  title: string;
  message?: string;
  onClose: () => void;
  /** Keeps the top edge still while search results come and go. */
  anchored?: boolean;
  children?: ReactNode;
  /** The buttons. */
  footer?: ReactNode;
}

export function Sheet({
  visible,
  title,
  message,
  onClose,
  anchored,
  children,
  footer,
}: SheetProps) {
  const { t } = useTranslation('kit');
  if (!visible) return null;
  return (
    <SurfaceInk value={null}>
      <SheetPanel title={title} onClose={onClose} anchored={anchored}>
        <Stack style={styles.content}>
          <Row justify="space-between">
            <Text variant="heading" level={2}>
              {title}
            </Text>
            <IconButton icon={X} label={t('close')} onPress={onClose} />
          </Row>
          {message ? <Text tone="muted">{message}</Text> : null}
          {children}
          {footer && <Stack gap="xs">{footer}</Stack>}
        </Stack>
      </SheetPanel>
    </SurfaceInk>
  );
}

interface ConfirmSheetProps extends Omit<SheetProps, 'footer' | 'anchored'> {
  rows?: readonly Detail[];
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => unknown;
  destructive?: boolean;
  loading?: boolean;
  /** Why the last try failed. */
  error?: string | null;
}

export function ConfirmSheet(props: ConfirmSheetProps) {
  const {
    rows,
    confirmLabel,
    cancelLabel,
    onConfirm,
    destructive,
    loading,
    error,
    children,
    ...sheet
  } = props;
  const { t } = useTranslation('kit');
  return (
    <Sheet
      {...sheet}
      footer={
        <>
          <Button
            label={confirmLabel}
            variant={destructive ? 'danger' : 'primary'}
            loading={loading}
            onPress={onConfirm}
          />
          <Button label={cancelLabel ?? t('notNow')} variant="text" onPress={sheet.onClose} />
        </>
      }
    >
      {rows && <Details rows={rows} />}
      {children}
      <Banner tone="danger" message={error} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ content: { padding: space.xl } });
