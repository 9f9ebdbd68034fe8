import { type ReactNode, useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { View } from 'react-native';

import { FieldFrame, type FieldProps } from './FieldFrame';
import { IconButton } from './IconButton';
import { Input, type InputProps, useInputStyles } from './Input';
import { Text } from './Text';

interface TextFieldProps<Values extends FieldValues, Output>
  extends FieldProps<Values, Output>, InputProps {
  prefix?: string;
  suffix?: string;
}

function renderUnit(unit: string | undefined): ReactNode {
  return (
    unit && (
      <Text variant="bodyLarge" color="textSecondary">
        {unit}
      </Text>
    )
  );
}

export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  prefix,
  suffix,
  ...props
}: TextFieldProps<Values, Output>): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <FieldFrame label={label} hint={hint} errorMessage={error?.message}>
      <Input
        ref={ref}
        aria-label={label}
        accessibilityHint={error?.message ?? hint}
        value={value}
        onChangeText={onChange}
        onBlur={onBlur}
        hasError={error !== undefined}
        leading={renderUnit(prefix)}
        trailing={renderUnit(suffix)}
        {...props}
      />
    </FieldFrame>
  );
}

/** Holds the typed text; `moneySchema` converts it on submit. */
export function MoneyField<Values extends FieldValues, Output>(
  props: TextFieldProps<Values, Output>,
): ReactNode {
  return <TextField prefix="$" keyboardType="decimal-pad" placeholder="0.00" {...props} />;
}

export function EmailField<Values extends FieldValues, Output>(
  props: TextFieldProps<Values, Output>,
): ReactNode {
  return (
    <TextField
      keyboardType="email-address"
      autoCapitalize="none"
      autoCorrect={false}
      placeholder="name@fleet.com"
      {...props}
    />
  );
}

export function PasswordField<Values extends FieldValues, Output>(
  props: TextFieldProps<Values, Output>,
): ReactNode {
  const styles = useInputStyles();
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <TextField
      secureTextEntry={!isRevealed}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        <View style={styles.trailingButton}>
          <IconButton
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            label={isRevealed ? 'Hide characters' : 'Show characters'}
            color="textHint"
            onPress={() => setIsRevealed(!isRevealed)}
          />
        </View>
      }
      {...props}
    />
  );
}
