import type { ReactNode } from 'react';
import * as v from 'valibot';

import { Banner, Button, CheckboxField, Sheet, TextField } from '@/components/ui';
import { useDevicePosition } from '@/hooks/location/useDevicePosition';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useValidatedForm } from '@/hooks/useValidatedForm';
import { createLocationReport } from '@/services/stationsApi';
import type { Station } from '@/types/finder';
import type { Schema } from '@/types/schema';

const MAX_NOTE_LENGTH = 500;

const reportSchema = v.object({ note: v.pipe(v.string(), v.trim()), hasPosition: v.boolean() });

interface LocationReportSheetProps {
  station: Station;
  isOpen: boolean;
  onClose: () => void;
}

/** The form outlives the sheet, so a note is still there after an accidental close. */
export function LocationReportSheet({
  station,
  isOpen,
  onClose,
}: LocationReportSheetProps): ReactNode {
  const { fix } = useDevicePosition('search', isOpen);
  const form = useValidatedForm(reportSchema, { note: '', hasPosition: true });
  const report = useApiMutation({
    send: (body: Schema<'LocationReportInput'>) => createLocationReport(station.id, body),
    invalidates: [['stations', 'detail', station.id]],
    successMessage: 'Thanks. Your report was sent.',
    form,
    isErrorInline: true,
    onSuccess: () => {
      form.reset();
      onClose();
    },
  });
  const sendReport = form.handleSubmit(({ note, hasPosition }) =>
    report.submit({ note, ...(hasPosition && fix && { lat: fix.lat, lng: fix.lng }) }),
  );

  return (
    <Sheet title="Report wrong location" subtitle={station.name} isOpen={isOpen} onClose={onClose}>
      <TextField
        control={form.control}
        name="note"
        label="Where is it really? (optional)"
        placeholder="Across the highway, next to the diner"
        maxLength={MAX_NOTE_LENGTH}
        multiline
      />
      {fix && (
        <CheckboxField
          control={form.control}
          name="hasPosition"
          label="Include my current position"
        />
      )}
      {report.errorMessage && <Banner tone="danger" message={report.errorMessage} />}
      <Button label="Send report" needsNetwork isLoading={report.isPending} onPress={sendReport} />
    </Sheet>
  );
}
