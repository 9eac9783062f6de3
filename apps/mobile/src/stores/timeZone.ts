import { useProject } from './manifest';

/** The zone in which the project's publish dates are read and shown. */
export const useTimeZone = (): string => useProject()?.timeZone ?? 'UTC';
