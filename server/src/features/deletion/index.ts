import { deletionEndpoints } from '@kaurimi/core/api/deletion';

import { defineRoute } from '../../http/route';
import type { Feature } from '../types';
import { deleteOwnAccount } from './deleteAccount';
import { deleteFamily, purgeDeletedFamilies } from './deleteFamily';

export const deletionFeature: Feature = {
  routes: [
    defineRoute(deletionEndpoints.deleteAccount, deleteOwnAccount),
    defineRoute(deletionEndpoints.deleteFamily, deleteFamily),
  ],
  jobs: [{ name: 'purge-deleted-families', run: purgeDeletedFamilies }],
};
