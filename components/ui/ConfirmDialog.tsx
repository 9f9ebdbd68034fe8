import type { ReactNode } from 'react';
import { Modal, ScrollView, View } from 'react-native';

import { RADIUS, SHADOWS, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/useTheme';

import { Button } from './Button';
import { Text } from './Text';

interface ConfirmDialogProps {
  isOpen: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isLoading?: boolean;
  /** The dialog covers toasts, so the caller closes it before an error is shown. */
  onConfirm: () => void;
  onCancel: () => void;
}

export function ConfirmDialog({
  isOpen,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  isLoading = false,
  onConfirm,
  onCancel,
}: ConfirmDialogProps): ReactNode {
  const styles = useStyles();
  return (
    <Modal
      aria-label={title}
      visible={isOpen}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onCancel}
    >
      <ScrollView style={styles.backdrop} contentContainerStyle={styles.backdropContent}>
        <View style={styles.dialog}>
          <Text role="heading" variant="title">
            {title}
          </Text>
          <Text color="textSecondary" style={styles.message}>
            {message}
          </Text>
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            isLoading={isLoading}
            onPress={onConfirm}
          />
          <Button label={cancelLabel} variant="secondary" onPress={onCancel} />
        </View>
      </ScrollView>
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  backdrop: { backgroundColor: colors.backdrop },
  backdropContent: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.xxl,
  },
  dialog: {
    width: '100%',
    maxWidth: 400,
    gap: SPACING.sm,
    padding: SPACING.xxl,
    borderRadius: RADIUS.xxl,
    backgroundColor: colors.surface,
    ...SHADOWS.raised,
  },
  message: { marginBottom: SPACING.md },
}));
