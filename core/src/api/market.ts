import { z } from 'zod';

import { defineEndpoint } from './endpoint';
import { coinsSchema, createPageSchema, iconSchema, idParamsSchema, idSchema, titleSchema } from './fields';
import { defineRefusal } from './refusals';
import { approvalRequestSchema } from './requests';

export const DEFAULT_MARKET_ICON = 'gift';
export const MAX_MARKET_ITEM_COUNT = 200;
const MAX_STOCK = 10_000;

/** null means unlimited. */
export const stockSchema = z.number().min(0).max(MAX_STOCK).int().nullable();

export const marketItemSchema = z.object({
  id: z.string(),
  familyId: z.string(),
  name: z.string(),
  icon: iconSchema,
  price: z.number(),
  /** The units that can still be bought. Excludes those that pending purchases reserve. */
  stock: z.number().nullable(),
});
export type MarketItem = z.infer<typeof marketItemSchema>;

export const marketItemFieldsSchema = z.object({
  name: titleSchema,
  icon: iconSchema,
  price: coinsSchema,
  stock: stockSchema,
});

const newMarketItemSchema = marketItemFieldsSchema
  .partial({ icon: true, stock: true })
  .extend({ id: idSchema.optional() });
export type NewMarketItem = z.infer<typeof newMarketItemSchema>;

const marketItemChangesSchema = marketItemFieldsSchema.partial();
export type MarketItemChanges = z.infer<typeof marketItemChangesSchema>;

const purchaseOptionsSchema = z.object({
  /** The price that the buyer saw. The purchase is refused if the item now costs more. */
  maxPrice: coinsSchema.optional(),
  /** Client-generated, so that a purchase queued offline can be cancelled before it syncs. */
  requestId: idSchema.optional(),
});
export type PurchaseOptions = z.infer<typeof purchaseOptionsSchema>;

export const marketRefusals = {
  soldOut: defineRefusal(409, 'out_of_stock', 'market.refusals.soldOut'),
  priceIncreased: defineRefusal(409, 'price_changed', 'market.refusals.priceIncreased'),
  tooManyItems: defineRefusal(409, 'limit_reached', 'market.refusals.tooManyItems'),
};

export const marketEndpoints = {
  list: defineEndpoint({
    method: 'GET',
    path: '/market/items',
    summary: "List the family's market items, cheapest first",
    access: 'member',
    response: createPageSchema(marketItemSchema),
  }),
  create: defineEndpoint({
    method: 'POST',
    path: '/market/items',
    summary: 'Add an item to the market',
    access: 'parent',
    body: newMarketItemSchema,
    response: marketItemSchema,
  }),
  update: defineEndpoint({
    method: 'PATCH',
    path: '/market/items/:id',
    summary: 'Change an item. Pending purchases keep their name and price',
    access: 'parent',
    params: idParamsSchema,
    body: marketItemChangesSchema,
    response: marketItemSchema,
  }),
  delete: defineEndpoint({
    method: 'DELETE',
    path: '/market/items/:id',
    summary: 'Delete an item. Its pending purchases can still be decided',
    access: 'parent',
    params: idParamsSchema,
  }),
  buy: defineEndpoint({
    method: 'POST',
    path: '/market/items/:id/buy',
    summary: 'Request a purchase: hold its price and reserve one unit of stock',
    access: 'member',
    params: idParamsSchema,
    body: purchaseOptionsSchema,
    response: approvalRequestSchema,
  }),
};
