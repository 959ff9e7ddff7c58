import type { Day, Language } from '@gym-finder/core/contract/common';
import { useLanguage } from '../../context/LanguageContext';
import { createWording, type Wording } from '../../utils/text/wording';
import { useToday } from './state';

// Shared, since building one walks the texts and every row of a list asks for it.
const wordings = new Map<string, Wording>();

function wordingFor(language: Language, today: Day): Wording {
  const key = language + today;
  const wording = wordings.get(key) ?? createWording(language, today);
  wordings.set(key, wording);
  return wording;
}

export function useWording(): Wording {
  return wordingFor(useLanguage().language, useToday());
}
