import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card, IconTile, Text } from '@/components/ui';
import { NOTIFICATION_EVENTS } from '@/constants/notificationEvents';
import { RADIUS, SPACING } from '@/constants/theme';
import { useFleetTimeZone } from '@/hooks/useCurrentUser';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { createThemedStyles } from '@/hooks/useTheme';
import type { Schema } from '@/types/schema';
import { formatDayHeading, formatTime } from '@/utils/dates';

type InboxItem = Schema<'InboxItem'>;

interface InboxRowProps {
  item: InboxItem;
  /** The row above, which decides whether this one starts a new day. */
  previousItem: InboxItem | undefined;
  onPress: () => void;
}

export function InboxRow({ item, previousItem, onPress }: InboxRowProps): ReactNode {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const timeZone = useFleetTimeZone();
  const { icon, tone } = NOTIFICATION_EVENTS[item.event];
  const isUnread = item.readAt === null;
  const day = formatDayHeading(item.createdAt, timeZone);
  const time = formatTime(item.createdAt, timeZone);
  const startsDay = !previousItem || formatDayHeading(previousItem.createdAt, timeZone) !== day;
  return (
    <>
      {startsDay && (
        <Text role="heading" variant="label" color="textSecondary" style={styles.day}>
          {day}
        </Text>
      )}
      <Card
        label={`${isUnread ? 'Unread. ' : ''}${item.title}. ${item.body} ${time}`}
        onPress={onPress}
        style={styles.card}
      >
        {!isLargeText && <IconTile icon={icon} tone={tone} size={40} />}
        <View style={styles.text}>
          <View style={styles.titleRow}>
            <Text variant="rowTitle" style={styles.title}>
              {item.title}
            </Text>
            {isUnread && <View style={styles.unreadDot} />}
          </View>
          <Text color="textSecondary">{item.body}</Text>
          <Text variant="caption" color="textHint">
            {time}
          </Text>
        </View>
      </Card>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  day: { marginTop: SPACING.xs, marginBottom: SPACING.sm },
  card: { flexDirection: 'row', gap: SPACING.md, padding: 14 },
  text: { flex: 1, gap: 3 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  title: { flex: 1 },
  unreadDot: {
    width: 10,
    height: 10,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.accent,
  },
}));
