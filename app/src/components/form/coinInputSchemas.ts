import { coinsSchema, rewardSchema } from '@kaurimi/core/api/fields';
import { createIntegerInputSchema } from '@kaurimi/core/api/typedFields';

export const coinsInputSchema = createIntegerInputSchema(coinsSchema);
export const rewardInputSchema = createIntegerInputSchema(rewardSchema);
