import { type ReactNode, useState } from 'react';

import { Chip, Sheet } from '@/components/ui';
import { useIsOnline } from '@/hooks/useIsOnline';
import { showOfflineToast } from '@/stores/toastStore';
import { saveVehicle, useVehicle } from '@/stores/vehicleStore';
import { formatVehicle } from '@/utils/vehicle';

import { VehicleForm } from './VehicleForm';

/** A change needs the network, because it discards the routes computed for the old vehicle. */
export function VehicleChip(): ReactNode {
  const vehicle = useVehicle();
  const isOnline = useIsOnline();
  const [isOpen, setIsOpen] = useState(false);
  const label = formatVehicle(vehicle);
  return (
    <>
      <Chip
        label={label}
        aria-label={`Vehicle: ${label}`}
        icon={vehicle.kind === 'truck' ? 'bus-outline' : 'car-outline'}
        trailingIcon="chevron-down"
        onPress={() => (isOnline ? setIsOpen(true) : showOfflineToast())}
      />
      <Sheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title="Your vehicle"
        subtitle="Used for every route and road distance."
      >
        <VehicleForm
          vehicle={vehicle}
          onSave={(newVehicle) => {
            setIsOpen(false);
            saveVehicle(newVehicle);
          }}
        />
      </Sheet>
    </>
  );
}
