import { z } from 'zod';

import type { UnitSettings } from './units';

export const unitSettingsSchema = z.object({
  speedUnit: z.enum(['kmh', 'mph']).default('kmh'),
  tempUnit: z.enum(['celsius', 'fahrenheit']).default('celsius'),
}) satisfies z.ZodType<UnitSettings>;
