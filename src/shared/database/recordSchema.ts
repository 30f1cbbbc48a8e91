import {z} from 'zod';

/** Epoch ms, up to the last moment that a Date can hold. */
export const momentSchema = z.int().min(0).max(8.64e15);

export const syncedRecordSchema = z.object({
  id: z.uuid(),
  updatedAt: momentSchema,
  deletedAt: momentSchema.nullable(),
});
