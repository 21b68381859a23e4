import { defineEndpoint } from './endpoint';
import { defineRefusal } from './refusals';

/** The longest time for which a deleted family's records may remain, backups included. */
export const DELETION_DEADLINE_DAYS = 30;

export const deletionRefusals = {
  emailSignInRequired: defineRefusal(403, 'email_required', 'settings.refusals.deletionNeedsEmail'),
};

export const deletionEndpoints = {
  deleteAccount: defineEndpoint({
    method: 'DELETE',
    path: '/account',
    summary: "Delete the caller's account and remove their member. Requires the PIN with parent rights",
    access: 'session',
  }),
  deleteFamily: defineEndpoint({
    method: 'DELETE',
    path: '/family',
    summary: "Delete the family, all of its records and photos, and its owner's account",
    access: 'parentWithPin',
  }),
};
