import { z } from 'zod';

import { vehicleProfileSchema } from './vehicles';

/** Accepts a thousands separator, as in "12,500", "12.500" or "12 500". */
const rpmTextSchema = z.string().transform((text) => Number(text.trim().replace(/[\s.,'](?=\d{3}$)/, '')));

/** Parses the texts of the vehicle form into a VehicleProfile. */
export const vehicleFormSchema = vehicleProfileSchema
  .extend({
    maxRpm: rpmTextSchema.pipe(vehicleProfileSchema.shape.maxRpm),
    redlineRpm: rpmTextSchema.pipe(vehicleProfileSchema.shape.redlineRpm),
  })
  .refine(({ maxRpm, redlineRpm }) => redlineRpm <= maxRpm, {
    path: ['redlineRpm'],
    error: 'The redline cannot be above the maximum.',
  });
