import { createChallenge, linkRelative } from './community';
import { createFamily, createTask, earnCoins, giveCoins, submitCompletion } from './families';
import { uploadPhoto } from './photos';
import { createBill, createMarketItem } from './spending';

export async function createPopulatedFamily(server) {
  return populateFamily(server, await createFamily(server, { plan: 'premium', childNames: ['Mia', 'Leo'] }));
}

/** Adds one record of each kind to a Premium family. Every record that has an owner belongs to `child`. */
export async function populateFamily(server, { family, parent, children }) {
  const [child, sibling] = children;
  await giveCoins(parent, child, 7_391_000);
  const approvedRequest = await earnCoins(parent, child, 50);
  await child.post('/cashouts', { coins: 10 });
  const goal = await child.post('/goals', { title: 'Bike', icon: 'bike', target: 500 });
  await child.post(`/goals/${goal.id}/deposit`, { coins: 20, from: 'spendable' });
  const photo = await uploadPhoto(parent);
  await parent.patch(`/members/${child.id}`, { avatarPhotoId: photo.id });
  const { link, relative } = await linkRelative(server, parent, [child]);

  const ids = {
    family: family.id,
    member: child.id,
    sibling: sibling.id,
    goal: goal.id,
    photo: photo.id,
    link: link.id,
    approvedRequest: approvedRequest.id,
    request: (await submitCompletion(parent, child)).id,
    task: (await createTask(parent, { assigneeId: child.id })).id,
    item: (await createMarketItem(parent)).id,
    bill: (await createBill(parent, [child])).id,
    challenge: (await createChallenge(parent)).id,
    pause: (await parent.post('/task-pauses', { memberId: sibling.id })).id,
    session: (await parent.get(`/members/${child.id}/sessions`)).items[0].id,
  };
  return { parent, child, sibling, relative, ids };
}
