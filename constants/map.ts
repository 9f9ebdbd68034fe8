/** The map and the panels over it are dark in both themes. */
export const MAP_COLORS = {
  land: '#0B1120',
  water: '#0D2138',
  localRoad: '#1C2638',
  minorRoad: '#273449',
  majorRoad: '#35455F',
  highway: '#4A5D7E',
  roadLabel: '#9CA3AF',
  townLabel: '#CBD5E1',
  route: '#60A5FA',
  routeCasing: '#1D4ED8',
  user: '#3B82F6',
  accuracyFill: 'rgba(96, 165, 250, 0.16)',
  accuracyStroke: 'rgba(96, 165, 250, 0.5)',
  searchAreaFill: 'rgba(96, 165, 250, 0.05)',
  searchAreaStroke: 'rgba(96, 165, 250, 0.25)',
  destination: '#DC2626',
  toolbarScrim: [
    'rgba(11, 17, 32, 0.95)',
    'rgba(11, 17, 32, 0.9)',
    'rgba(11, 17, 32, 0.8)',
    'rgba(11, 17, 32, 0)',
  ],
  panel: '#1E293B',
  panelBorder: 'rgba(255, 255, 255, 0.12)',
  text: '#FFFFFF',
  textSecondary: '#B4BDCB',
  selected: '#2563EB',
  clusterCount: '#334155',
} as const;

export const PIN_COLORS = {
  best: { fill: '#34D399', text: '#022C22' },
  standard: { fill: '#FFFFFF', text: '#111827' },
  muted: { fill: '#475569', text: '#FFFFFF' },
  selected: { fill: MAP_COLORS.selected, text: '#FFFFFF' },
} as const;

/** The height at the bottom of the visible map that buttons leave free for the data credit. */
export const MAP_CREDIT_CLEARANCE = 26;
/** Text that lies over the map grows less than other text, so that the map stays visible. */
export const MAP_MAX_FONT_SCALE = 1.3;
export const ROUTE_WIDTH = 5;
export const ROUTE_CASING_WIDTH = 9;
