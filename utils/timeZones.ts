import type { Option } from '@/types/option';

const US_TIME_ZONES: Option[] = [
  { value: 'America/New_York', label: 'Eastern Time' },
  { value: 'America/Chicago', label: 'Central Time' },
  { value: 'America/Denver', label: 'Mountain Time' },
  { value: 'America/Phoenix', label: 'Arizona Time' },
  { value: 'America/Los_Angeles', label: 'Pacific Time' },
  { value: 'America/Anchorage', label: 'Alaska Time' },
  { value: 'Pacific/Honolulu', label: 'Hawaii Time' },
  { value: 'America/Puerto_Rico', label: 'Atlantic Time (Puerto Rico)' },
];

/** The US zones, and `currentZone` if the operator gave the fleet another one. */
export function listTimeZoneOptions(currentZone: string): Option[] {
  if (US_TIME_ZONES.some(({ value }) => value === currentZone)) return US_TIME_ZONES;
  return [...US_TIME_ZONES, { value: currentZone, label: currentZone.replaceAll('_', ' ') }];
}
