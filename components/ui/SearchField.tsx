import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Input, type InputProps, useInputStyles } from './Input';

interface SearchFieldProps extends InputProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, ...props }: SearchFieldProps): ReactNode {
  const styles = useInputStyles();
  return (
    <Input
      role="searchbox"
      aria-label={label}
      placeholder={label}
      returnKeyType="search"
      autoCapitalize="none"
      autoCorrect={false}
      maxLength={100}
      leading={<Icon name="search" color="textHint" />}
      trailing={
        props.value !== '' && (
          <View style={styles.trailingButton}>
            <IconButton
              icon="close-circle"
              label="Clear search"
              color="textHint"
              onPress={() => props.onChangeText('')}
            />
          </View>
        )
      }
      {...props}
    />
  );
}
