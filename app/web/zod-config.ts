import * as z from 'zod';

// The content security policy forbids eval, and reports even zod's probe for it.
z.config({ jitless: true });
