import type { PropsWithChildren, ReactNode } from 'react';
import { KeyboardAvoidingView, RefreshControl, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GUTTER, SPACING } from '@/constants/theme';
import { useBottomClearance } from '@/hooks/useBottomClearance';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { createThemedStyles, useTheme } from '@/hooks/useTheme';

import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

interface ScreenProps extends PropsWithChildren, Partial<ScreenHeaderProps> {
  /** Stays above the keyboard, the home indicator and the tab bar. */
  footer?: ReactNode;
  onRefresh?: () => Promise<unknown>;
  /** False for content that scrolls and pads itself, such as a PagedList. */
  isScrollable?: boolean;
}

/** Without `title` there is no header, and the content starts below the status bar. */
export function Screen({
  title,
  footer,
  onRefresh,
  isScrollable = true,
  children,
  ...headerProps
}: ScreenProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const { top } = useSafeAreaInsets();
  const bottomClearance = useBottomClearance();
  const pullToRefresh = usePullToRefresh(async () => onRefresh?.());
  const paddingBottom = SPACING.xxl + (footer ? 0 : bottomClearance);
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={footer ? -bottomClearance : 0}
      style={styles.screen}
    >
      {title === undefined ? (
        <View style={{ height: top }} />
      ) : (
        <ScreenHeader title={title} {...headerProps} />
      )}
      {isScrollable ? (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, { paddingBottom }]}
          refreshControl={
            onRefresh && <RefreshControl {...pullToRefresh} tintColor={colors.textHint} />
          }
        >
          {children}
        </ScrollView>
      ) : (
        <View style={styles.body}>{children}</View>
      )}
      {!!footer && (
        <View style={[styles.footer, { paddingBottom: bottomClearance + SPACING.md }]}>
          {footer}
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { flex: 1 },
  content: { flexGrow: 1, gap: SPACING.md, paddingHorizontal: GUTTER, paddingTop: SPACING.lg },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: GUTTER,
    paddingTop: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
