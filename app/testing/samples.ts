import { WEEKDAYS } from '@gym-finder/core/rules/calendar';

export const TODAY = '2027-03-10';

export const PROFILE = {
  id: 'member',
  email: 'member@example.com',
  legalName: 'Sample Member',
  birthDate: '1990-05-17',
  phone: '01012345678',
  language: 'en',
  verifiedAt: '2027-03-01T00:00:00.000Z',
  emailConfirmedAt: '2027-03-01T00:00:00.000Z',
  consentedAt: '2027-03-01T00:00:00.000Z',
  deletionRequestedAt: null,
  createdAt: '2027-03-01T00:00:00.000Z',
};

export const REGION = {
  id: 'seoul',
  name: 'Seoul',
  centroidLat: 37.57,
  centroidLng: 126.98,
  centerCount: 2,
  planCount: 3,
  bounds: { south: 37.5, west: 126.9, north: 37.6, east: 127.1 },
};

export const CENTER = {
  id: 'center',
  regionId: REGION.id,
  name: 'Sample Gym',
  tier: 'standard',
  address: '1 Sample-ro, Seoul',
  lat: 37.5,
  lng: 126.9,
  hours: Object.fromEntries(WEEKDAYS.map((day) => [day, [{ open: '06:00', close: '23:00' }]])),
  facilities: ['Showers'],
  photos: [],
  acceptedPlanTypes: ['monthly', 'period'],
  programs: ['Yoga'],
  active: true,
};

export const PREMIUM_CENTER = {
  ...CENTER,
  id: 'club',
  name: 'Sample Club',
  tier: 'premium',
  lat: 37.6,
  lng: 127.1,
};

const plan = (tier, type, months, priceKrw) => ({
  id: `${tier}-${type}-${months}`,
  regionId: REGION.id,
  tier,
  type,
  months,
  priceKrw,
  active: true,
  admits: { centerCount: tier === 'premium' ? 2 : 1, regionIds: [REGION.id] },
});

export const MONTHLY = plan('standard', 'monthly', 1, 59_000);
export const PASS = plan('standard', 'period', 3, 150_000);
export const PREMIUM_MONTHLY = plan('premium', 'monthly', 1, 99_000);
export const PLANS = [MONTHLY, PASS, PREMIUM_MONTHLY];

export const TOWEL = {
  id: 'towel',
  kind: 'towel',
  name: 'Towel',
  monthlyPriceKrw: 5_000,
  centerCount: null,
  centerIds: null,
};
const PILATES = {
  id: 'pilates',
  kind: 'program',
  name: 'Pilates',
  monthlyPriceKrw: 90_000,
  centerCount: 1,
  centerIds: [PREMIUM_CENTER.id],
};
export const ADD_ONS = [TOWEL, PILATES];

export const CARD = {
  id: 'card',
  profileId: PROFILE.id,
  brand: 'Visa',
  last4: '4242',
  expMonth: 12,
  expYear: 2060,
  isDefault: true,
  expired: false,
  unusable: false,
};
