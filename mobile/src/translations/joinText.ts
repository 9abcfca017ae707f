type OptionalText = string | false | null | undefined;

/** Joins the parts of a secondary line, skipping the missing ones. */
export function joinDetails(...parts: OptionalText[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Joins the parts of a screen-reader label, skipping the missing ones. */
export function joinPhrases(...parts: OptionalText[]): string {
  return parts.filter(Boolean).join(', ');
}
