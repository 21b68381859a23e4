// Who may call each route when the call is aimed at the child's records. It is written independently of the
// endpoint definitions, so a new or changed route fails access.test.ts until it is listed here.

const PARENTS = ['parent', 'parentWithoutPin'];
const CHILD_AND_PARENTS = [...PARENTS, 'child'];
const FAMILY = [...CHILD_AND_PARENTS, 'sibling'];
// `otherParent` is admitted only where the route names no record, and so acts on their own family.
const ANY_MEMBER = [...FAMILY, 'otherParent'];
const ANY_SESSION = [...ANY_MEMBER, 'relative'];

const ACCESS_GROUPS = [
  {
    callers: [...ANY_SESSION, 'nobody', 'removedMember'],
    routes: ['GET /health', 'GET /openapi.json', 'POST /auth/code', 'POST /auth/verify', 'POST /auth/join'],
  },
  {
    callers: ANY_SESSION,
    routes: [
      'GET /home',
      'POST /family',
      'POST /session/invite',
      'PUT /session/language',
      'DELETE /session',
      'PUT /session/device',
      'DELETE /session/device',
      'GET /relative/home',
    ],
  },
  { callers: [...PARENTS, 'otherParent', 'relative'], routes: ['POST /relative/links'] },
  { callers: ['parent', 'otherParent', 'relative'], routes: ['DELETE /account'] },
  {
    callers: ['relative'],
    routes: ['DELETE /relative/links/:id', 'POST /relative/gifts', 'GET /relative/avatars/:id'],
  },
  {
    callers: ANY_MEMBER,
    routes: [
      'GET /live',
      'GET /family',
      'GET /members',
      'POST /photos',
      'GET /tasks',
      'POST /proposals',
      'POST /savings/deposit',
      'POST /savings/withdraw',
      'GET /allowances',
      'GET /market/items',
      'GET /bills',
      'GET /challenges',
      'GET /notifications',
      'POST /notifications/read',
      'GET /leaderboard',
      'GET /leaderboard/personal-bests',
      'GET /leaderboard/follow-through',
      'GET /leaderboard/trend',
      'GET /leaderboard/history',
      'GET /leaderboard/wins',
      'GET /leaderboard/recap',
    ],
  },
  {
    callers: FAMILY,
    routes: [
      'GET /photos/:id',
      'GET /leaderboard/members/:id',
      'POST /market/items/:id/buy',
      'POST /transfers',
    ],
  },
  { callers: ['child'], routes: ['POST /tasks/:id/claim', 'POST /bills/:id/pay'] },
  // Only a member who shares the goal can leave it, and the sample goal is not shared.
  { callers: [], routes: ['POST /goals/:id/leave'] },
  {
    callers: CHILD_AND_PARENTS,
    routes: [
      'DELETE /tasks/:id/claim',
      'POST /tasks/:id/done',
      'GET /members/:id/week',
      'GET /members/:id/badges',
      'GET /members/:id/daily-spending',
      'GET /requests',
      'POST /requests/:id/cancel',
      'GET /requests/:id/receipt',
      'GET /savings/interest',
      'GET /savings/history',
      'GET /goals',
      'POST /goals',
      'GET /goals/:id',
      'PATCH /goals/:id',
      'GET /goals/:id/pace',
      'POST /goals/:id/deposit',
      'POST /goals/:id/withdraw',
      'POST /goals/:id/close',
      'POST /goals/:id/redeem',
      'POST /goals/:id/celebrated',
      'PUT /members/:id/starred-goal',
      'PUT /members/:id/goal-order',
      'POST /cashouts',
      'GET /transactions',
      'GET /transactions.csv',
      'GET /reports',
    ],
  },
  {
    callers: [...PARENTS, 'otherParent'],
    routes: [
      'POST /session/email',
      'POST /family/unlock',
      'PUT /family/pin',
      'POST /family/pin/reset-code',
      'POST /family/pin/reset',
      'POST /members',
      'POST /tasks',
      'POST /tasks/batch',
      'GET /rewards/undoable',
      'POST /market/items',
      'POST /challenges',
      'GET /family-links',
      'GET /leaderboard/settings',
    ],
  },
  {
    callers: PARENTS,
    routes: [
      'POST /members/:id/invite',
      'GET /members/:id/sessions',
      'DELETE /members/:id/sessions/:sessionId',
      'PATCH /tasks/:id',
      'DELETE /tasks/:id',
      'POST /task-pauses',
      'DELETE /task-pauses/:id',
      'POST /requests/:id/approve',
      'POST /requests/approve',
      'POST /requests/:id/reject',
      'POST /requests/:id/undo',
      'PATCH /market/items/:id',
      'DELETE /market/items/:id',
      'POST /bills',
      'PUT /bills/:id',
      'DELETE /bills/:id',
      'DELETE /challenges/:id',
      'POST /family-links',
      'DELETE /family-links/:id',
    ],
  },
  {
    callers: ['parent', 'otherParent'],
    routes: ['PATCH /family', 'DELETE /family', 'PUT /family/plan', 'PATCH /leaderboard/settings'],
  },
  {
    callers: ['parent'],
    routes: [
      'PATCH /members/:id',
      'DELETE /members/:id',
      'PUT /members/:id/parent-rights',
      'POST /members/:id/adjustments',
      'PUT /members/:id/allowance',
      'POST /goals/:id/chip-in',
      'DELETE /goals/:id/chip-in',
    ],
  },
];

export const EXPECTED_CALLERS = new Map(
  ACCESS_GROUPS.flatMap(({ callers, routes }) => routes.map((route) => [route, callers])),
);
