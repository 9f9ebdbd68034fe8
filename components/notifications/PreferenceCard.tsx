import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, Divider, ListRow, Text, Toggle } from '@/components/ui';
import { NOTIFICATION_EVENTS } from '@/constants/notificationEvents';
import { SPACING } from '@/constants/theme';
import { useUpdatePreference } from '@/hooks/notifications/usePreferences';
import type { Schema } from '@/types/schema';

type Preference = Schema<'EventPreference'>;

const CHANNEL_LABELS = { push: 'Push', email: 'Email' };

export function PreferenceCard({ preference }: { preference: Preference }): ReactNode {
  const { title, description, icon, tone } = NOTIFICATION_EVENTS[preference.event];
  return (
    <Card style={styles.card}>
      <ListRow isPlain title={title} subtitle={description} icon={icon} tone={tone} />
      <Divider />
      <View style={styles.channels}>
        <ChannelToggle preference={preference} channel="push" />
        <ChannelToggle preference={preference} channel="email" />
      </View>
    </Card>
  );
}

interface ChannelToggleProps {
  preference: Preference;
  channel: keyof typeof CHANNEL_LABELS;
}

function ChannelToggle({ preference, channel }: ChannelToggleProps): ReactNode {
  const { submit, isPending } = useUpdatePreference();
  const { event } = preference;
  return (
    <View style={styles.channel}>
      <Text aria-hidden variant="label" color="textSecondary">
        {CHANNEL_LABELS[channel]}
      </Text>
      <Toggle
        label={`${NOTIFICATION_EVENTS[event].title} by ${channel}`}
        value={preference[channel]}
        isDisabled={isPending}
        onValueChange={(isOn) => submit({ event, [channel]: isOn })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, paddingVertical: SPACING.xs, paddingHorizontal: 14 },
  channels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: SPACING.xxxl,
  },
  channel: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
});
