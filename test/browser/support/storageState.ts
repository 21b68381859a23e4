/** The browser storage of a device that is signed in as `member`. */
export function createStorageState(server, member) {
  const session = JSON.stringify({ version: 1, token: member.token, ownerId: member.id });
  return {
    cookies: [],
    origins: [{ origin: server.url, localStorage: [{ name: 'kaurimi.session', value: session }] }],
  };
}
