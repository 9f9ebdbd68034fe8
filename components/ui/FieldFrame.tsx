import type { PropsWithChildren, ReactNode } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';
import { useVoiceOverAnnouncement } from '@/hooks/useVoiceOverAnnouncement';

import { Card } from './Card';
import { Text } from './Text';

/** The props of every field that is bound to react-hook-form. */
export interface FieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  label: string;
  hint?: string;
}

interface FieldFrameProps extends PropsWithChildren {
  label?: string;
  hint?: string;
  errorMessage?: string;
}

/** A control with its label above it, and its error or hint below. */
export function FieldFrame({ label, hint, errorMessage, children }: FieldFrameProps): ReactNode {
  useVoiceOverAnnouncement(errorMessage);
  return (
    <View style={styles.field}>
      {!!label && <Text variant="label">{label}</Text>}
      {children}
      {!!errorMessage && (
        <Text role="alert" aria-live="polite" variant="caption" color="danger">
          {errorMessage}
        </Text>
      )}
      {!errorMessage && !!hint && (
        <Text variant="caption" color="textSecondary">
          {hint}
        </Text>
      )}
    </View>
  );
}

interface FormSectionProps extends PropsWithChildren {
  title?: string;
  description?: string;
}

export function FormSection({ title, description, children }: FormSectionProps): ReactNode {
  return (
    <Card style={styles.section}>
      {!!title && (
        <View style={styles.heading}>
          <Text role="heading" variant="cardTitle">
            {title}
          </Text>
          {!!description && (
            <Text variant="caption" color="textSecondary">
              {description}
            </Text>
          )}
        </View>
      )}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  section: { gap: SPACING.lg },
  heading: { gap: 2 },
});
