/** The dusk highway behind the sign-in card, the same in both themes. */
export const BACKDROP_COLORS = {
  skyTop: '#0F172A',
  skyMiddle: '#1E3A8A',
  horizon: '#3B82F6',
  sun: '#FDE68A',
  farHills: '#1E40AF',
  nearHills: '#172554',
  ground: '#0F172A',
  road: '#27364D',
  roadEdge: '#93C5FD',
  centerLine: '#FBBF24',
  light: '#EFF6FF',
} as const;
