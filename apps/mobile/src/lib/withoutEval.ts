import * as z from 'zod';

// The panel's content security policy forbids eval, and zod's mere test for it is reported as a violation.
z.config({ jitless: true });
