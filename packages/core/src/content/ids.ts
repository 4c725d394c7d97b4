import { z } from 'zod';

export const idSchema = z.string().regex(/^[A-Za-z0-9][\w.:-]{0,99}$/, 'must be an id of at most 100 characters');
