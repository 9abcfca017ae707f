type OptionalText = string | false | null | undefined;

/** Its no-break space keeps the dot from starting a line. */
export const DETAIL_SEPARATOR = '\u00A0· ';

/** Joins the parts of a secondary line, skipping the missing ones. */
export function joinDetails(...parts: OptionalText[]): string {
  return parts.filter(Boolean).join(DETAIL_SEPARATOR);
}

/** Joins the parts of a screen-reader label, skipping the missing ones. */
export function joinPhrases(...parts: OptionalText[]): string {
  return parts.filter(Boolean).join(', ');
}
