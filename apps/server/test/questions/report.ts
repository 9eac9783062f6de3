import { score } from './score.ts';

// The held-out misses stay unprinted, so that nobody tunes on them.
const set = process.argv[2] === 'held-out' ? 'held-out' : 'tuning';
const { misses, ...counts } = await score(set);
if (set === 'tuning') console.log(misses.join('\n'));
console.log(set, counts);
