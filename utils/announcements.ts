import { formatSpokenDistance } from './distance';
import { METERS_PER_MILE } from './geo';
import type { MeasuredRoute, MeasuredStep, RouteSummary } from './routeProgress';

const DEPARTURE_METERS = 20;
const IMMINENT_SECONDS = 8;
const MIN_IMMINENT_METERS = 80;
const ALERT_SECONDS = 45;
const MIN_ALERT_METERS = 400;

export interface Announcement {
  /** Constant while the same announcement applies, so that each is spoken once. */
  key: string;
  text: string;
}

/** Omits a trailing ". Continue on VT 100", which is too much to read while driving. */
export function formatInstruction(step: MeasuredStep, destinationName: string): string {
  if (step.maneuver === 'arrive') return `Arrive at ${destinationName}`;
  return step.instruction.replace(/\. Continue on .*/, '');
}

/** Returns what the voice says at this point of the route. Faster roads get earlier warnings. */
export function selectAnnouncement(
  route: MeasuredRoute,
  summary: RouteSummary,
): Announcement | null {
  const { stepIndex, metersToManeuver } = summary;
  const step = route.steps[stepIndex];
  const nextStep = route.steps[stepIndex + 1];
  if (!step || !nextStep) return null;
  if (summary.hasArrived) return { key: 'arrival', text: 'You have arrived.' };
  if (route.totalMeters - summary.remainingMeters < DEPARTURE_METERS) {
    return { key: 'departure', text: step.spokenInstruction };
  }
  const speed = getMetersPerSecond(step);
  if (metersToManeuver <= Math.max(MIN_IMMINENT_METERS, speed * IMMINENT_SECONDS)) {
    // The instruction of the last step reports the arrival, which has not happened yet.
    const text = nextStep.maneuver === 'arrive' ? nextStep.spokenAlert : nextStep.spokenInstruction;
    return { key: `${stepIndex}:imminent`, text };
  }
  const distance = formatSpokenDistance(metersToManeuver / METERS_PER_MILE);
  if (metersToManeuver <= Math.max(MIN_ALERT_METERS, speed * ALERT_SECONDS)) {
    return { key: `${stepIndex}:alert`, text: `In ${distance}, ${nextStep.spokenAlert}` };
  }
  return { key: `${stepIndex}:continue`, text: `Continue for ${distance}.` };
}

function getMetersPerSecond(step: MeasuredStep): number {
  return (step.endMeters - step.startMeters) / Math.max(1, step.durationSeconds);
}
