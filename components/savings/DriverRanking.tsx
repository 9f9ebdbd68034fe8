import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, Icon, ProgressBar, SectionHeader, Text, Touchable } from '@/components/ui';
import { SPACING } from '@/constants/theme';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import type { Schema } from '@/types/schema';
import type { DateRange } from '@/utils/dateRanges';
import { formatMoney, toCents } from '@/utils/money';
import { formatCount } from '@/utils/text';

interface DriverRankingProps {
  report: Schema<'SavingsReport'>;
  range: DateRange;
}

export function DriverRanking({ report, range }: DriverRankingProps): ReactNode {
  const { drivers, driverCount } = report;
  const highestCents = toCents(drivers[0]?.totals.missedSavings ?? '0');
  return (
    <>
      <SectionHeader title="Missed savings by driver" />
      <Text color="textSecondary">
        What the same gallons would have saved at the cheapest accepting station within 5&nbsp;mi.
        {driverCount > drivers.length && ` The top ${drivers.length} of ${driverCount} are shown.`}
      </Text>
      <Card style={styles.card}>
        {drivers.map((item) => (
          <DriverRow
            key={item.driver?.id ?? 'unassigned'}
            {...item}
            range={range}
            highestCents={highestCents}
          />
        ))}
      </Card>
    </>
  );
}

type DriverRowProps = Schema<'DriverSavings'> & { range: DateRange; highestCents: number };

function DriverRow({ driver, totals, range, highestCents }: DriverRowProps): ReactNode {
  const { navigate } = useAppNavigation();
  const isLargeText = useIsLargeText();
  const name = driver?.name ?? 'Unassigned cards';
  const missedCents = toCents(totals.missedSavings);
  const missed = formatMoney(totals.missedSavings);
  const details = `${formatCount(totals.purchaseCount, 'purchase')} · ${formatMoney(totals.total)} spent`;
  const content = (
    <>
      <View style={!isLargeText && styles.line}>
        <Text variant="rowTitle" numberOfLines={isLargeText ? 2 : 1} style={styles.text}>
          {name}
        </Text>
        <Text variant="rowTitle" isTabular>
          {missed}
        </Text>
      </View>
      <View aria-hidden>
        <ProgressBar label={name} height={6} fraction={missedCents / highestCents} />
      </View>
      <View style={styles.line}>
        <Text variant="caption" color="textSecondary" style={styles.text}>
          {details}
        </Text>
        {driver && <Icon name="chevron-forward" size={14} color="textHint" />}
      </View>
    </>
  );
  const rowProps = { 'aria-label': `${name}, ${missed} missed, ${details}`, style: styles.row };
  if (!driver)
    return (
      <View accessible {...rowProps}>
        {content}
      </View>
    );
  return (
    <Touchable
      {...rowProps}
      onPress={() => navigate('Transactions', { driverId: driver.id, dates: range })}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACING.xs },
  row: { gap: 6, paddingVertical: SPACING.md },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flexGrow: 1, flexShrink: 1 },
});
