import type { Coordinate } from '../../types/geo';

export interface Simulator {
  /** Replaces the browser's position until the page is reloaded. */
  setPosition(coordinate: Coordinate): void;
  /** Follows the route on the Directions screen, and each recalculation of it. */
  drive(milesPerHour: number): void;
  /** Jumps to `meters` before the next maneuver that is at least that far ahead. */
  approachManeuver(meters: number): void;
  /** Moves `meters` to the right of the route, or to the left where the route turns right. */
  leaveRoute(meters: number): void;
  stop(): void;
  /** Sets the system's text size: 2 is 200%. */
  setFontScale(scale: number): void;
  /** Applies the text size, and `adjustsFontSizeToFit`, to what has rendered since the last call. */
  scaleRenderedText(): void;
}

declare global {
  interface Window {
    /** For browser tests and the browser's console. */
    simulator: Simulator;
  }
}
