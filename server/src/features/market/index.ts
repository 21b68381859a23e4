import { marketEndpoints } from '@kaurimi/core/api/market';

import { buildSinglePage } from '../../db/pagination';
import { defineRoute } from '../../http/route';
import { serializeRequest } from '../requests/serializeRequest';
import type { Feature } from '../types';
import { buyItem } from './buyItem';
import { createItem, deleteItem, getItem, listItems, updateItem } from './items';

export const marketFeature: Feature = {
  routes: [
    defineRoute(marketEndpoints.list, async (context) => buildSinglePage(await listItems(context))),

    defineRoute(marketEndpoints.create, (context, { body }) => createItem(context, body)),

    defineRoute(marketEndpoints.update, async (context, { params, body }) =>
      updateItem(context, await getItem(context, params.id), body),
    ),

    defineRoute(marketEndpoints.delete, async (context, { params }) =>
      deleteItem(context, await getItem(context, params.id)),
    ),

    defineRoute(marketEndpoints.buy, async (context, { params, body }) => {
      const item = await getItem(context, params.id);
      return serializeRequest(context, await buyItem(context, item, body));
    }),
  ],
};
