/**
 * Creates `accounts` in the Authentication emulator with one request. The Admin SDK's `createUser` sends two for each
 * account, and its `importUsers` accepts no plain password.
 */
export async function importAccounts({ authUrl, projectId }, accounts) {
  const users = accounts.map(({ id, email, password }) => ({ localId: id, email, rawPassword: password }));
  const url = `${authUrl}/identitytoolkit.googleapis.com/v1/projects/${projectId}/accounts:batchCreate`;
  const response = await fetch(url, {
    method: 'POST',
    headers: { Authorization: 'Bearer owner', 'Content-Type': 'application/json' },
    body: JSON.stringify({ users }),
  });
  // With status 200, `error` lists the refused accounts.
  const { error } = await response.json();
  if (!response.ok || error?.length > 0) {
    throw new Error(`accounts:batchCreate failed with status ${response.status}: ${JSON.stringify(error)}`);
  }
}
