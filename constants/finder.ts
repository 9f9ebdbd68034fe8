export const RADIUS_MILES = { minimum: 1, default: 10, maximum: 50 } as const;
export const GALLONS_RANGE = { minimum: 1, maximum: 500 } as const;
export const MPG_RANGE = { minimum: 1, maximum: 100 } as const;
