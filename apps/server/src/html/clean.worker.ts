export { cleaningOf } from './clean.ts';
