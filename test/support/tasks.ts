import { createFamily, createTask } from './families';

/** Creates a family with the children Mia and Leo, and one task. `getFields` receives the two children. */
export async function createFamilyWithTask(server, getFields, familyFields = {}) {
  const { family, parent, children } = await createFamily(server, {
    childNames: ['Mia', 'Leo'],
    ...familyFields,
  });
  const [mia, leo] = children;
  return { family, parent, mia, leo, task: await createTask(parent, getFields({ mia, leo })) };
}

/** Returns `task` as `client` sees it now, or undefined when it is not in their list. */
export async function fetchTask(client, task) {
  return (await client.get('/tasks')).items.find(({ id }) => id === task.id);
}

export function completeTask(client, task, body = {}) {
  return client.post(`/tasks/${task.id}/done`, body);
}

export async function completeAndApprove(parent, earner, task, body = {}) {
  const request = await completeTask(earner, task, body);
  return parent.post(`/requests/${request.id}/approve`);
}
