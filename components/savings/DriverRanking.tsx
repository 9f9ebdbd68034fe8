import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, ProgressBar, SectionHeader, Text, Touchable } from '@/components/ui';
import { SPACING } from '@/constants/theme';
import { useAppNavigation } from '@/hooks/useAppNavigation';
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
        What the same gallons would have saved at the cheapest accepting station within 5 mi.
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
  const name = driver?.name ?? 'Unassigned cards';
  const missedCents = toCents(totals.missedSavings);
  const missed = formatMoney(totals.missedSavings);
  const details = `${formatCount(totals.purchaseCount, 'purchase')} · ${formatMoney(totals.total)} spent`;
  return (
    <Touchable
      aria-label={`${name}, ${missed} missed, ${details}`}
      disabled={!driver}
      onPress={() => navigate('Transactions', { driverId: driver?.id, dates: range })}
      style={styles.row}
    >
      <View style={styles.heading}>
        <Text variant="rowTitle" numberOfLines={1} style={styles.name}>
          {name}
        </Text>
        <Text variant="rowTitle" isTabular>
          {missed}
        </Text>
      </View>
      <ProgressBar label={name} height={6} fraction={missedCents / highestCents} />
      <Text variant="caption" color="textSecondary">
        {details}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACING.xs },
  row: { gap: 6, paddingVertical: SPACING.md },
  heading: { flexDirection: 'row', gap: SPACING.md },
  name: { flex: 1 },
});
