import type { ReactNode } from 'react';

import { DateRangeChip } from '@/components/dates/DateRangeChip';
import { DriverRanking } from '@/components/savings/DriverRanking';
import { SavingsChart } from '@/components/savings/SavingsChart';
import { SavingsSkeleton } from '@/components/savings/SavingsSkeleton';
import { SavingsSummary } from '@/components/savings/SavingsSummary';
import { ExportButton } from '@/components/transactions/ExportButton';
import { ChipRow, EmptyState, QueryView, Screen } from '@/components/ui';
import { useSavingsReport } from '@/hooks/savings/useSavingsReport';

export function SavingsScreen(): ReactNode {
  const { query, range, setRange } = useSavingsReport();
  return (
    <Screen
      title="Savings"
      onRefresh={query.refetch}
      headerRight={!!query.data?.driverCount && <ExportButton query={range} />}
      headerBottom={
        <ChipRow>
          <DateRangeChip value={range} onChange={setRange} allowsAllTime={false} />
        </ChipRow>
      }
    >
      <QueryView query={query} skeleton={<SavingsSkeleton />}>
        {(report) =>
          report.driverCount === 0 ? (
            <EmptyState
              icon="stats-chart-outline"
              title="No purchases on these dates"
              message="Choose other dates, or come back after your drivers have bought fuel."
            />
          ) : (
            <>
              <SavingsSummary totals={report.totals} />
              <SavingsChart key={`${range.startDate}/${range.endDate}`} report={report} />
              <DriverRanking report={report} range={range} />
            </>
          )
        }
      </QueryView>
    </Screen>
  );
}
