import { z } from 'zod';

// Zod otherwise tries `new Function` as schemas are defined, which the CSP reports as a violation.
z.config({ jitless: true });
