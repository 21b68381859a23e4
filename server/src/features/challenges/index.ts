import { challengeEndpoints } from '@kaurimi/core/api/challenges';

import { defineRoute } from '../../http/route';
import type { Feature } from '../types';
import { createChallenge, deleteChallenge } from './parentActions';
import { listChallenges, serializeChallenge } from './queries';

export const challengesFeature: Feature = {
  routes: [
    defineRoute(challengeEndpoints.list, (context, { query }) => listChallenges(context, query.cursor)),

    defineRoute(challengeEndpoints.create, async (context, { body }) =>
      serializeChallenge(context, await createChallenge(context, body)),
    ),

    defineRoute(challengeEndpoints.delete, (context, { params }) => deleteChallenge(context, params.id)),
  ],
};
