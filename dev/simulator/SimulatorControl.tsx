import { type CSSProperties, type ReactNode, useState } from 'react';

import { MAP_COLORS } from '@/constants/map';
import { sendRequest } from '@/services/apiClient';
import { getErrorMessage } from '@/services/apiError';
import { useGuidanceStore } from '@/stores/guidanceStore';
import { useSessionStore } from '@/stores/sessionStore';

import { simulator } from './simulator';

const SPEEDS_MPH = [45, 200, 1000];
const APPROACH_METERS = 150;
const OFF_ROUTE_METERS = 150;

/** A tab on the preview's left edge that opens the GPS simulator. */
export function SimulatorControl(): ReactNode {
  const isSignedIn = useSessionStore((state) => state.session !== null);
  const hasRoute = useGuidanceStore((state) => state.route !== null);
  const [isOpen, setIsOpen] = useState(false);
  const [status, setStatus] = useState('Type an address or a town.');

  async function moveToAddress(form: FormData): Promise<void> {
    try {
      const query = { q: String(form.get('address')) };
      const [match] = (await sendRequest('get', '/geocode', { query })).items;
      if (match) simulator.setPosition(match);
      setStatus(match ? `At ${match.label}` : 'No such address.');
    } catch (error) {
      setStatus(getErrorMessage(error));
    }
  }

  if (!isSignedIn) return null;
  return (
    <div data-dev-control style={styles.container}>
      {isOpen && (
        <div style={styles.panel}>
          <form action={moveToAddress} style={styles.row}>
            <input name="address" aria-label="Simulated address" required style={styles.input} />
            <button>Go</button>
          </form>
          <span>{status}</span>
          <fieldset disabled={!hasRoute} style={styles.row}>
            {SPEEDS_MPH.map((speed) => (
              <button key={speed} onClick={() => simulator.drive(speed)}>
                Drive {speed} mph
              </button>
            ))}
            <button onClick={simulator.stop}>Pause</button>
            <button onClick={() => simulator.approachManeuver(APPROACH_METERS)}>Next turn</button>
            <button onClick={() => simulator.leaveRoute(OFF_ROUTE_METERS)}>Leave the route</button>
          </fieldset>
        </div>
      )}
      <button
        aria-label="GPS simulator"
        aria-expanded={isOpen}
        onClick={() => setIsOpen(!isOpen)}
        style={styles.tab}
      >
        GPS
      </button>
    </div>
  );
}

const styles = {
  container: {
    position: 'fixed',
    left: 0,
    top: '38%',
    display: 'flex',
    alignItems: 'flex-start',
    font: '12px system-ui',
    color: MAP_COLORS.text,
    colorScheme: 'dark',
  },
  panel: { display: 'grid', gap: 8, width: 220, padding: 10, background: MAP_COLORS.panel },
  row: { display: 'flex', flexWrap: 'wrap', gap: 6, margin: 0, padding: 0, border: 0 },
  input: { flex: 1, minWidth: 0 },
  tab: {
    width: 12,
    padding: '8px 0',
    border: 0,
    borderRadius: '0 6px 6px 0',
    font: '600 9px/12px system-ui',
    writingMode: 'vertical-rl',
    background: MAP_COLORS.panel,
    opacity: 0.6,
    cursor: 'pointer',
  },
} satisfies Record<string, CSSProperties>;
