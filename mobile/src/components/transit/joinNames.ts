import type { Language } from '@/core/language';

/** Joins `names` with the list separator of `language`. */
export function joinNames(names: string[], language: Language): string {
  return names.join(language === 'zh' ? '、' : ', ');
}
