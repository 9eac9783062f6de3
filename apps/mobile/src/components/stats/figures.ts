export const SERIES = [
  { key: 'visitors', noun: 'visitor', tone: 'accent' },
  { key: 'pageViews', noun: 'page view', tone: 'success' },
] as const;

export const AXIS_SECTIONS = 2;

/** The lowest round top for an axis whose lines all fall on whole numbers. */
export function axisTop(peak: number): number {
  const needed = Math.max(peak / AXIS_SECTIONS, 1);
  const unit = 10 ** Math.floor(Math.log10(needed));
  return Math.ceil(needed / unit) * unit * AXIS_SECTIONS;
}

/** Whole percentages that add up to 100: what rounding down leaves goes to the largest remainders. */
export function percentages(counts: number[]): number[] {
  const total = counts.reduce((sum, count) => sum + count, 0);
  if (total === 0) return counts;
  const parts = counts.map((count) => ({ whole: Math.floor((count * 100) / total), rest: (count * 100) % total }));
  const left = 100 - parts.reduce((sum, { whole }) => sum + whole, 0);
  const roundedUp = [...parts].sort((a, b) => b.rest - a.rest).slice(0, left);
  return parts.map((part) => part.whole + Number(roundedUp.includes(part)));
}
