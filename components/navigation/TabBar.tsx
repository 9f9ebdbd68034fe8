import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CountBadge, Icon, Text, Touchable } from '@/components/ui';
import type { Tab } from '@/constants/tabs';
import { RADIUS, SHADOWS, SPACING, TAB_BAR } from '@/constants/theme';
import { createThemedStyles, useTheme } from '@/hooks/useTheme';

interface TabItemProps {
  tab: Tab;
  isSelected: boolean;
  badgeCount: number;
  onPress: () => void;
}

function TabItem({ tab, isSelected, badgeCount, onPress }: TabItemProps): ReactNode {
  const styles = useStyles();
  const color = isSelected ? 'text' : 'textHint';
  const icon = isSelected ? tab.selectedIcon : tab.icon;
  return (
    <Touchable
      role="tab"
      aria-label={badgeCount > 0 ? `${tab.label}, ${badgeCount} unread` : tab.label}
      aria-selected={isSelected}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={tab.label}
      onPress={onPress}
      style={[styles.item, { flex: tab.flex ?? 1 }, tab.isRaised && styles.raisedItem]}
    >
      {tab.isRaised ? (
        <View style={[styles.disc, isSelected && styles.selectedDisc]}>
          <Icon name={icon} size={22} color={isSelected ? 'onFill' : 'onPrimary'} />
        </View>
      ) : (
        <View>
          <Icon name={icon} size={21} color={color} />
          <CountBadge count={badgeCount} style={styles.badge} />
        </View>
      )}
      <Text
        variant="micro"
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.1}
        style={styles.label}
      >
        {tab.label}
      </Text>
    </Touchable>
  );
}

/** Fades out the content that scrolls behind the bar, and hides it in the margin below. */
function Scrim({ height }: { height: number }): ReactNode {
  const styles = useStyles();
  const { background } = useTheme().colors;
  return (
    <LinearGradient
      colors={[`${background}00`, background]}
      locations={[0, 0.4]}
      style={[styles.scrim, { height }]}
    />
  );
}

/** `tabs` is in the order of the navigator's routes. */
export function TabBar({
  tabs,
  state,
  descriptors,
  navigation,
  insets,
}: BottomTabBarProps & { tabs: Tab[] }): ReactNode {
  const styles = useStyles();
  const bottom = Math.max(insets.bottom, TAB_BAR.bottomMargin);
  return (
    <>
      <Scrim height={bottom + TAB_BAR.height + SPACING.md} />
      <View role="tablist" style={[styles.bar, { bottom }]}>
        {state.routes.map(({ key, name }, index) => {
          const tab = tabs[index];
          return (
            tab && (
              <TabItem
                key={key}
                tab={tab}
                isSelected={index === state.index}
                badgeCount={Number(descriptors[key]?.options.tabBarBadge ?? 0)}
                onPress={() => {
                  navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
                  if (index !== state.index) navigation.navigate(name);
                }}
              />
            )
          );
        })}
      </View>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scrim: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'none' },
  bar: {
    position: 'absolute',
    left: SPACING.sm,
    right: SPACING.sm,
    height: TAB_BAR.height,
    flexDirection: 'row',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.xxl,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    ...SHADOWS.raised,
  },
  item: { alignItems: 'center', justifyContent: 'flex-end', gap: 3, paddingBottom: 11 },
  raisedItem: { marginTop: -SPACING.lg },
  disc: {
    width: 48,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.primary,
    ...SHADOWS.raised,
  },
  selectedDisc: { backgroundColor: colors.accentFill },
  badge: { position: 'absolute', top: -6, left: 12 },
  label: { letterSpacing: -0.2 },
}));
