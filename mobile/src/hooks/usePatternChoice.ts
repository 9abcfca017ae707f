import { useState } from 'react';

import type { Pattern } from '@/core/timetable/types';

/**
 * The pattern that the rider chose, else `linkedPattern`. A new link or timetable discards the
 * choice, because a pattern's indexes are valid only in its own timetable.
 */
export function usePatternChoice(linkedPattern: Pattern): [Pattern, (pattern: Pattern) => void] {
  const [choice, setChoice] = useState({ linkedPattern, pattern: linkedPattern });
  return [
    choice.linkedPattern === linkedPattern ? choice.pattern : linkedPattern,
    (pattern) => setChoice({ linkedPattern, pattern }),
  ];
}
