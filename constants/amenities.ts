import type { Amenity } from '@/types/finder';
import type { IconName } from '@/types/icon';

export const AMENITY_DETAILS: Record<Amenity, { label: string; icon: IconName }> = {
  truck_lanes: { label: 'Truck lanes', icon: 'bus-outline' },
  def: { label: 'DEF', icon: 'flask-outline' },
  truck_parking: { label: 'Truck parking', icon: 'moon-outline' },
  showers: { label: 'Showers', icon: 'water-outline' },
  scales: { label: 'Scales', icon: 'scale-outline' },
  restrooms: { label: 'Restrooms', icon: 'people-outline' },
  food: { label: 'Food', icon: 'restaurant-outline' },
  store: { label: 'Store', icon: 'storefront-outline' },
  car_wash: { label: 'Car wash', icon: 'sparkles-outline' },
  air: { label: 'Air', icon: 'speedometer-outline' },
  atm: { label: 'ATM', icon: 'cash-outline' },
  repair: { label: 'Repair', icon: 'construct-outline' },
};

export const AMENITIES = Object.keys(AMENITY_DETAILS) as Amenity[];
