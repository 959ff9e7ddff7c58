import type { Language } from '../contract/common';

/** Regions, programs, add-ons and facilities that many catalogues have. */
const COMMON_NAMES: Record<Language, string>[] = [
  { en: 'Seoul', ko: '서울' },
  { en: 'Gyeonggi', ko: '경기' },
  { en: 'Incheon', ko: '인천' },
  { en: 'Busan', ko: '부산' },
  { en: 'Daegu', ko: '대구' },
  { en: 'Daejeon', ko: '대전' },
  { en: 'Jeju', ko: '제주' },
  { en: 'Gwangju', ko: '광주' },
  { en: 'Ulsan', ko: '울산' },
  { en: 'Sejong', ko: '세종' },
  { en: 'Gangwon', ko: '강원' },
  { en: 'Chungbuk', ko: '충북' },
  { en: 'Chungnam', ko: '충남' },
  { en: 'Jeonbuk', ko: '전북' },
  { en: 'Jeonnam', ko: '전남' },
  { en: 'Gyeongbuk', ko: '경북' },
  { en: 'Gyeongnam', ko: '경남' },
  { en: 'GX', ko: 'GX' },
  { en: 'Pilates', ko: '필라테스' },
  { en: 'Yoga', ko: '요가' },
  { en: 'Spinning', ko: '스피닝' },
  { en: 'Boxing', ko: '복싱' },
  { en: 'Swimming', ko: '수영' },
  { en: 'Locker', ko: '락커' },
  { en: 'Lockers', ko: '락커' },
  { en: 'Uniform', ko: '운동복' },
  { en: 'Towel', ko: '수건' },
  { en: 'Shower', ko: '샤워실' },
  { en: 'Showers', ko: '샤워실' },
  { en: 'Sauna', ko: '사우나' },
  { en: 'Parking', ko: '주차' },
  { en: 'Pool', ko: '수영장' },
  { en: 'Free weights', ko: '프리웨이트' },
  { en: 'Cardio', ko: '유산소' },
  { en: 'Lounge', ko: '라운지' },
  { en: 'Card', ko: '카드' },
  { en: 'Personal locker', ko: '개인 락커' },
  { en: 'Treadmills', ko: '러닝머신' },
  { en: 'Stretching zone', ko: '스트레칭 존' },
];

const BY_ENGLISH = new Map(COMMON_NAMES.map((name) => [name.en.toLowerCase(), name]));

export function translateName(published: string, language: Language): string {
  return BY_ENGLISH.get(published.toLowerCase())?.[language] ?? published;
}
