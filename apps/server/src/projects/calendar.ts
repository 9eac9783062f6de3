const formats = new Map<string, Intl.DateTimeFormat>();

/** The date, as YYYY-MM-DD, that calendars in a time zone show at an instant. */
export function dayIn(timeZone: string, instant = new Date()): string {
  const format = formats.get(timeZone) ?? new Intl.DateTimeFormat('sv-SE', { timeZone });
  formats.set(timeZone, format);
  return format.format(instant);
}
