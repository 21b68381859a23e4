import { createFamily, giveCoins, unlockPin } from './families';

export function createGoal(member, fields = {}) {
  return member.post('/goals', { title: 'Bike', icon: 'bike', target: 100, ...fields });
}

export function getGoal(member, goal) {
  return member.get(`/goals/${goal.id}`);
}

export function depositCoins(member, goal, coins, from = 'spendable') {
  return member.post(`/goals/${goal.id}/deposit`, { coins, from });
}

export function withdrawCoins(member, goal, coins) {
  return member.post(`/goals/${goal.id}/withdraw`, { coins });
}

export async function addChipIn(parent, goal, coins) {
  await unlockPin(parent);
  return parent.post(`/goals/${goal.id}/chip-in`, { coins });
}

/** Creates Mia and Leo with 100 coins each, and a goal of Mia's into which she has put `savedCoins` of hers. */
export async function createGoalFamily(server, { savedCoins = 0, ...goalFields } = {}) {
  const { children, ...familyFields } = await createFamily(server, { childNames: ['Mia', 'Leo'] });
  const [child, sibling] = children;
  for (const member of children) await giveCoins(familyFields.parent, member, 100);
  const goal = await createGoal(child, goalFields);
  if (savedCoins > 0) await depositCoins(child, goal, savedCoins);
  return { ...familyFields, sibling, goal };
}

/** Like `createGoalFamily`, with Leo sharing the goal and `siblingCoins` of his in it. */
export async function createSharedGoalFamily(server, { siblingCoins, ...goalFields }) {
  const goalFamily = await createGoalFamily(server, goalFields);
  const { child, sibling, goal } = goalFamily;
  await child.patch(`/goals/${goal.id}`, { sharedWithIds: [sibling.id] });
  await depositCoins(sibling, goal, siblingCoins);
  return goalFamily;
}
