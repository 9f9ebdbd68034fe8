import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ProgressBar, Screen, Text } from '@/components/ui';
import { SPACING } from '@/constants/theme';

const STEP_TITLES = ['Amount and account', 'Confirm'];

interface PaymentStepProps extends PropsWithChildren {
  stepIndex: 0 | 1;
  footer: ReactNode;
}

export function PaymentStep({ stepIndex, footer, children }: PaymentStepProps): ReactNode {
  const label = `Step ${stepIndex + 1} of ${STEP_TITLES.length} · ${STEP_TITLES[stepIndex]}`;
  return (
    <Screen title="Pay invoice" footer={footer}>
      <View style={styles.progress}>
        <Text aria-hidden variant="label" color="textSecondary">
          {label}
        </Text>
        <ProgressBar label={label} fraction={(stepIndex + 1) / STEP_TITLES.length} height={4} />
      </View>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({ progress: { gap: SPACING.sm, marginBottom: SPACING.xs } });
