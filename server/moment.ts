import * as z from 'zod';

import { timestamp } from '@/lib/domain/time';
import { timestampSchema } from '@/lib/domain/wire/common';

/** A UTC day, or an ISO time with its zone, as a timestamp that compares with the stored ones. */
export const momentSchema = z
  .union([z.iso.date(), z.iso.datetime({ offset: true })])
  .transform((text) => timestamp(Date.parse(text)))
  .pipe(timestampSchema);
