import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { useIsFocused } from '@react-navigation/native';
import { type PropsWithChildren, type ReactNode, useEffect, useEffectEvent, useRef } from 'react';
import { Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GUTTER, RADIUS, SPACING } from '@/constants/theme';
import { useBackButton } from '@/hooks/useBackButton';
import { createThemedStyles } from '@/hooks/useTheme';
import { registerOpenSheet } from '@/stores/sheetStore';

import { IconButton } from './IconButton';
import { SHEET_ACCESSIBILITY_PROPS } from './sheetAccessibility';
import { Text } from './Text';

interface SheetProps extends PropsWithChildren {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  subtitle?: string;
}

function Backdrop(props: BottomSheetBackdropProps): ReactNode {
  // Screen readers have the Close button, so the backdrop is no second control for them.
  return (
    <BottomSheetBackdrop
      {...props}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
    />
  );
}

/** A modal bottom sheet as high as its content. It renders at the app root, above the tab bar. */
export function Sheet({ isOpen, onClose, title, subtitle, children }: SheetProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const modalRef = useRef<BottomSheetModal>(null);
  const isPresented = useRef(false);
  useBackButton(isOpen, onClose);

  // A link or a push can open another screen, which the sheet would otherwise cover.
  const isScreenCovered = !useIsFocused();
  const closeSheet = useEffectEvent(onClose);
  useEffect(() => {
    if (isOpen && isScreenCovered) closeSheet();
  }, [isOpen, isScreenCovered]);

  useEffect(() => {
    if (!isOpen) return;
    const modal = modalRef.current;
    isPresented.current = true;
    modal?.present();
    const unregisterSheet = registerOpenSheet();
    return () => {
      unregisterSheet();
      Keyboard.dismiss();
      if (isPresented.current) modal?.dismiss();
      isPresented.current = false;
    };
  }, [isOpen]);

  function handleDismiss(): void {
    if (!isPresented.current) return;
    isPresented.current = false;
    onClose();
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      {...SHEET_ACCESSIBILITY_PROPS}
      stackBehavior="push"
      keyboardBlurBehavior="restore"
      topInset={insets.top + SPACING.xxl}
      backdropComponent={Backdrop}
      backgroundStyle={styles.background}
      handleIndicatorStyle={styles.handle}
      onDismiss={handleDismiss}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={onClose}
          style={[styles.content, { paddingBottom: insets.bottom + SPACING.xl }]}
        >
          <View style={styles.header}>
            <View style={styles.titles}>
              <Text role="heading" variant="title">
                {title}
              </Text>
              {!!subtitle && <Text color="textSecondary">{subtitle}</Text>}
            </View>
            <IconButton icon="close" label="Close" variant="muted" onPress={onClose} />
          </View>
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  background: {
    borderRadius: 0,
    borderTopLeftRadius: RADIUS.xxl,
    borderTopRightRadius: RADIUS.xxl,
    backgroundColor: colors.surface,
  },
  handle: { width: 40, backgroundColor: colors.border },
  content: { gap: SPACING.md, paddingHorizontal: GUTTER },
  header: { flexDirection: 'row', gap: SPACING.md },
  titles: { flex: 1, justifyContent: 'center', gap: 2 },
}));
