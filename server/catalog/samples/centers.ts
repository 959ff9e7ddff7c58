import type { Hours, PlanType, Tier } from '@gym-finder/core/contract/catalog';
import { WEEKDAYS } from '@gym-finder/core/rules/calendar';
import { type DayHours, weekOf } from '../hours';

const open = (from: string, to: string): DayHours => [{ open: from, close: to }];

function week(weekdays: DayHours, saturday = weekdays, sunday = saturday): Hours {
  return weekOf((day) => [saturday, sunday][WEEKDAYS.indexOf(day) - 5] ?? weekdays);
}

export const SAMPLE_HOURS = {
  always: week(open('00:00', '24:00')),
  usual: week(open('06:00', '23:00'), open('08:00', '20:00')),
  overnight: week(open('05:00', '02:00'), open('07:00', '02:00'), open('07:00', '22:00')),
  noSundays: week(open('06:00', '22:00'), open('09:00', '18:00'), []),
  split: week([...open('06:00', '12:00'), ...open('14:00', '22:00')], open('09:00', '15:00'), []),
};

type SampleCenter = [
  name: string,
  district: string,
  lat: number,
  lng: number,
  tier: Tier,
  hours: keyof typeof SAMPLE_HOURS,
  programs: string[],
  onlyPlanType?: PlanType,
];

interface SampleRegion {
  centroid: [lat: number, lng: number];
  /** Against Seoul's prices. */
  discountKrw: number;
  centers: SampleCenter[];
}

/** Invented centers at real neighbourhoods. The first of each list is open at any hour. */
// prettier-ignore
export const SAMPLE_REGIONS: Record<string, SampleRegion> = {
  Seoul: { centroid: [37.5665, 126.978], discountKrw: 0, centers: [
    ['Anvil Gym City Hall', 'Jung-gu', 37.5657, 126.9785, 'standard', 'always', ['GX', 'Yoga', 'Pilates']],
    ['Atlas Club Gwanghwamun', 'Jongno-gu', 37.5716, 126.9769, 'premium', 'always', ['GX', 'Yoga', 'Pilates']],
    ['Barbell Room Euljiro', 'Jung-gu', 37.5662, 126.9917, 'standard', 'always', ['GX']],
    ['Cadence Fitness Gangnam', 'Gangnam-gu', 37.4985, 127.0282, 'standard', 'always', ['GX', 'Spinning']],
    ['Chalk & Iron Hongdae', 'Mapo-gu', 37.5563, 126.9236, 'standard', 'overnight', ['GX']],
    ['Daybreak Gym Yeouido', 'Yeongdeungpo-gu', 37.5219, 126.9245, 'standard', 'noSundays', ['Yoga'], 'monthly'],
    ['Eleven Athletic Cheongdam', 'Gangnam-gu', 37.5247, 127.0475, 'premium', 'usual', ['Pilates', 'Yoga']],
    ['Foundry Seongsu', 'Seongdong-gu', 37.5446, 127.0559, 'standard', 'usual', ['GX', 'Pilates']],
    ['Granite Gym Jamsil', 'Songpa-gu', 37.5133, 127.1001, 'standard', 'always', ['Spinning']],
    ['Hillside Club Hannam', 'Yongsan-gu', 37.5345, 127.0026, 'premium', 'overnight', ['GX', 'Pilates', 'Spinning']],
    ['Kettle Studio Sinchon', 'Seodaemun-gu', 37.5572, 126.9368, 'standard', 'split', ['Yoga'], 'period'],
    ['Lantern Fitness Hyehwa', 'Jongno-gu', 37.5822, 127.0019, 'standard', 'usual', []],
    ['Meridian Club Samseong', 'Gangnam-gu', 37.5089, 127.0631, 'premium', 'always', ['GX', 'Pilates', 'Yoga']],
    ['Northgate Barbell Nowon', 'Nowon-gu', 37.6551, 127.0614, 'standard', 'noSundays', []],
    ['Overpass Gym Seoul Station', 'Yongsan-gu', 37.5547, 126.9707, 'standard', 'overnight', ['GX']],
    ['Pace Fitness Guro', 'Guro-gu', 37.4852, 126.9015, 'standard', 'usual', ['Spinning', 'Yoga']],
  ] },
  Gyeonggi: { centroid: [37.2893, 127.0535], discountKrw: 0, centers: [] },
  Incheon: { centroid: [37.4563, 126.7052], discountKrw: 4_000, centers: [
    ['Anchor Gym Guwol', 'Namdong-gu', 37.4491, 126.7017, 'standard', 'always', ['GX', 'Yoga']],
    ['Canal Club Songdo', 'Yeonsu-gu', 37.3925, 126.639, 'premium', 'usual', ['Pilates', 'Yoga']],
    ['Layover Fitness Unseo', 'Jung-gu', 37.4929, 126.4937, 'standard', 'always', [], 'period'],
    ['Market Barbell Bupyeong', 'Bupyeong-gu', 37.4912, 126.7235, 'standard', 'overnight', ['Spinning']],
    ['Tideline Gym Cheongna', 'Seo-gu', 37.5334, 126.6523, 'standard', 'noSundays', ['GX']],
  ] },
  Busan: { centroid: [35.1796, 129.0756], discountKrw: 4_000, centers: [
    ['Ballast Gym Seomyeon', 'Busanjin-gu', 35.1578, 129.0593, 'standard', 'always', ['GX', 'Spinning']],
    ['Breakwater Club Haeundae', 'Haeundae-gu', 35.1611, 129.1604, 'premium', 'always', ['GX', 'Pilates', 'Yoga']],
    ['Camellia Club Centum', 'Haeundae-gu', 35.169, 129.1302, 'premium', 'usual', ['Pilates']],
    ['Dockside Barbell Nampo', 'Jung-gu', 35.0988, 129.0324, 'standard', 'noSundays', [], 'monthly'],
    ['Gull Fitness Gwangalli', 'Suyeong-gu', 35.1552, 129.1186, 'standard', 'overnight', ['Yoga']],
    ['Hot Spring Gym Dongnae', 'Dongnae-gu', 35.2056, 129.0785, 'standard', 'split', ['GX']],
  ] },
  Daejeon: { centroid: [36.3504, 127.3845], discountKrw: 10_000, centers: [
    ['Axis Gym Dunsan', 'Seo-gu', 36.3515, 127.3779, 'standard', 'always', ['GX', 'Yoga']],
    ['Comet Club Doryong', 'Yuseong-gu', 36.3762, 127.3885, 'premium', 'usual', ['Pilates', 'Spinning']],
    ['Junction Fitness Eunhaeng', 'Jung-gu', 36.3287, 127.4274, 'standard', 'noSundays', []],
    ['Lever Lab Gung-dong', 'Yuseong-gu', 36.3623, 127.3499, 'standard', 'overnight', ['GX'], 'period'],
  ] },
  Jeju: { centroid: [33.4996, 126.5312], discountKrw: 10_000, centers: [
    ['Basalt Gym Nohyeong', 'Jeju-si', 33.4852, 126.4806, 'standard', 'always', ['GX']],
    ['Crater Club Jungmun', 'Seogwipo-si', 33.2515, 126.4123, 'premium', 'usual', ['Pilates', 'Yoga']],
    ['Tangerine Studio Aewol', 'Jeju-si', 33.4628, 126.3295, 'standard', 'split', ['Yoga'], 'period'],
  ] },
};
