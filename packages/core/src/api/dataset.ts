/** The version of the road data, which is part of each road tile's URL. */
import { z } from 'zod';

export const DATASET_PATH = '/v1/dataset';

export const datasetResponseSchema = z.object({
  /** Null until the first import. */
  datasetVersion: z.int().nullable(),
});
