import type { ReactNode } from 'react';

import { Button, Sheet, TextField } from '@/components/ui';
import { useValidatedForm } from '@/hooks/useValidatedForm';
import {
  updateFinderPreferences,
  useFinderPreferencesStore,
} from '@/stores/finderPreferencesStore';
import { fillUpSchema } from '@/utils/fillUp';

interface FillUpSheetProps {
  isOpen: boolean;
  onClose: () => void;
}

export function FillUpSheet({ isOpen, onClose }: FillUpSheetProps): ReactNode {
  const fillUp = useFinderPreferencesStore((preferences) => preferences.fillUp);
  const { control, handleSubmit } = useValidatedForm(fillUpSchema, {
    gallons: fillUp?.gallons.toString() ?? '',
    mpg: fillUp?.mpg.toString() ?? '',
  });
  const saveFillUp = handleSubmit((values) => {
    updateFinderPreferences({ fillUp: values, sort: 'totalCost' });
    onClose();
  });

  return (
    <Sheet
      title="Your usual fill-up"
      subtitle="Total cost adds the fuel you burn driving there and back. Set this once."
      isOpen={isOpen}
      onClose={onClose}
    >
      <TextField
        control={control}
        name="gallons"
        label="Gallons you buy"
        suffix="gal"
        keyboardType="decimal-pad"
      />
      <TextField
        control={control}
        name="mpg"
        label="Miles per gallon"
        hint="A loaded semi gets about 6.5, a van about 18."
        suffix="mpg"
        keyboardType="decimal-pad"
        onSubmitEditing={saveFillUp}
      />
      <Button label="Sort by total cost" onPress={saveFillUp} />
    </Sheet>
  );
}
