import {z} from 'zod';
import {findNameProblem, tidyDisplayName} from '../utils';

export const displayNameSchema = z
  .string()
  .transform(tidyDisplayName)
  .refine(name => findNameProblem(name) === null);

export const platformSchema = z.enum(['phone', 'tablet', 'desktop', 'web']);
