const words = (text: string) => text.trim().split(/\s+/);

/** Words that say nothing about a question's subject. */
export const FILLER = new Set(
  words(`
    a about able accidentally actually after again all already also always am an and another any anymore anything anyway are
    as at be because been being both but by can could dear did different do does doing done during each either else even ever every
    for from get gets getting go goes going got greetings had happen happens has have having he hello her here hers hey hi
    him his how i id if im in into is it item items its itself ive just kind know let lets like may me mean means might mine more must
    my myself need needs now of ok okay on one ones only onto or other our ours own please possible quickly really regards
    say said says she should simply so some something somehow still such tell than thank thanks that thats the their them then
    there theres these they thing things this those to too tried try trying up us very via want wanted wants was way we
    were what whats when where wheres whether which while why will with would yet you your yours
  `),
);

/** Each line is one meaning: what owners say, and what the app's screens say. The first word stands for the rest. */
export const SYNONYMS = [
  'picture photo photograph image pic foto',
  'website site homepage',
  'article post blog news story',
  'online live publish',
  'document pdf',
  'email mail',
  'mailbox inbox',
  'delete remove erase rid',
  'change edit modify alter amend adjust',
  'add create insert put new',
  'see view look show display appear visible',
  'find locate',
  'restore recover retrieve undelete',
  'trash bin recycle wastebasket',
  'user colleague employee staff coworker worker team receptionist',
  'someone somebody anyone anybody person people',
  'administrator admin',
  'provider agency',
  'customer client guest',
  'licence license subscription',
  'statistics stats',
  'link hyperlink',
  'phone mobile smartphone cellphone telephone',
  'big large huge',
  'earlier previous old older former',
  'mistake accident error',
  'tomorrow tonight monday tuesday wednesday thursday friday saturday sunday',
  'tap click press',
  'choose pick select',
  'under underneath below beneath',
  'many several multiple lots',
  'talk speak',
  'cut chop',
  'lost lose gone',
  'forgot forget forgotten',
  'write wrote written',
  'send sent resend',
  'not no cannot cant wont dont doesnt didnt isnt arent hasnt havent couldnt never unable without',
].map(words);

/** Phrases that mean something else than their words, each with the one word that stands for it. */
export const PHRASES: [RegExp, string][] = [
  [/\be[- ]mail/g, 'email'],
  [/\bweb (site|page)/g, 'website'],
  // Its stem would be "book", which is right only for the verb, as in "Booking a table".
  [/\bbookings?\b(?! an? )/g, 'reservation'],
  [/\bwi-fi\b/g, 'wifi'],
  [/\b(log|sign)(s|g?ed|g?ing)?[- ]?(in|into|on)\b/g, 'login'],
  [/\b(log|sign)(s|g?ed|g?ing)?[- ]?(out|off)\b/g, 'logout'],
  [/\bsign[- ]?up\b/g, 'register'],
  [/\b(runs?|ran|running) out\b/g, 'expire'],
  [/\bset(ting)?[- ]?up\b/g, 'configure'],
];
