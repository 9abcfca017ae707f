type OptionalText = string | false | null | undefined;

/** Joins the parts of a secondary line, skipping the missing ones. No line starts with a dot. */
export function joinDetails(...parts: OptionalText[]): string {
  return parts.filter(Boolean).join('\u00A0· ');
}

/** Joins the parts of a screen-reader label, skipping the missing ones. */
export function joinPhrases(...parts: OptionalText[]): string {
  return parts.filter(Boolean).join(', ');
}
