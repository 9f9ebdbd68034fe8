import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner, Button, SegmentedControl, Text, TextField } from '@/components/ui';
import { SPACING } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useValidatedForm } from '@/hooks/useValidatedForm';
import { buildTruckFormValues, truckFormSchema, type Vehicle } from '@/utils/vehicle';

const KIND_OPTIONS = [
  { value: 'truck', label: 'Truck' },
  { value: 'car', label: 'Car or van' },
] as const;

interface VehicleFormProps {
  vehicle: Vehicle;
  onSave: (vehicle: Vehicle) => void;
}

export function VehicleForm({ vehicle, onSave }: VehicleFormProps): ReactNode {
  const isLargeText = useIsLargeText();
  const [kind, setKind] = useState(vehicle.kind);
  const { control, handleSubmit } = useValidatedForm(
    truckFormSchema,
    buildTruckFormValues(vehicle),
  );
  const saveTruck = handleSubmit((dimensions) => onSave({ kind: 'truck', ...dimensions }));
  const saveCar = () => onSave({ ...vehicle, kind: 'car' });
  const fieldProps = { control, keyboardType: 'number-pad', selectTextOnFocus: true } as const;
  return (
    <>
      <SegmentedControl
        label="Vehicle type"
        options={KIND_OPTIONS}
        value={kind}
        onChange={setKind}
      />
      {kind === 'truck' ? (
        <>
          <View style={[styles.fields, !isLargeText && styles.row]}>
            <View style={!isLargeText && styles.field}>
              <TextField {...fieldProps} name="feet" label="Height, feet" suffix="ft" />
            </View>
            <View style={!isLargeText && styles.field}>
              <TextField {...fieldProps} name="inches" label="Height, inches" suffix="in" />
            </View>
          </View>
          <TextField {...fieldProps} name="pounds" label="Gross weight" suffix="lb" />
          <Text variant="caption" color="textSecondary">
            Routes avoid the height and weight limits on our map. Always follow posted signs.
          </Text>
        </>
      ) : (
        <Banner
          tone="warning"
          message="Car and van routes can use low bridges and roads that are closed to trucks."
        />
      )}
      <Button label="Save vehicle" onPress={kind === 'truck' ? saveTruck : saveCar} />
    </>
  );
}

const styles = StyleSheet.create({
  fields: { gap: SPACING.md },
  row: { flexDirection: 'row' },
  field: { flex: 1 },
});
