import { familyLinkEndpoints, relativeEndpoints } from '@kaurimi/core/api/familyLinks';

import { buildSinglePage } from '../../db/pagination';
import { defineRawRoute, defineRoute } from '../../http/route';
import type { Feature } from '../types';
import { createLink, endLink, listLinks } from './parentActions';
import { listLinkedFamilies, listSentGifts, readLinkedAvatar } from './queries';
import { acceptLink, leaveLink, sendGift } from './relativeActions';

export const familyLinksFeature: Feature = {
  routes: [
    defineRoute(familyLinkEndpoints.list, async (context) => buildSinglePage(await listLinks(context))),
    defineRoute(familyLinkEndpoints.create, (context, { body }) => createLink(context, body)),
    defineRoute(familyLinkEndpoints.end, (context, { params }) => endLink(context, params.id)),

    defineRoute(relativeEndpoints.getHome, async (context) => {
      const [families, gifts] = await Promise.all([listLinkedFamilies(context), listSentGifts(context)]);
      return { families, gifts };
    }),
    defineRoute(relativeEndpoints.acceptLink, (context, { body }) => acceptLink(context, body.code)),
    defineRoute(relativeEndpoints.leaveLink, (context, { params }) => leaveLink(context, params.id)),
    defineRoute(relativeEndpoints.sendGift, (context, { body }) => sendGift(context, body)),
    defineRawRoute(relativeEndpoints.getAvatar, async (context, { params }, { reply }) => {
      const jpeg = await readLinkedAvatar(context, params.id);
      reply.type('image/jpeg');
      return jpeg;
    }),
  ],
};
