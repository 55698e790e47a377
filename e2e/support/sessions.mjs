import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { serverEnvironment, serverUrl } from './environment.mjs';

/** Returns `get`, `post`, `put`, `patch` and `delete` functions that resolve to the body and throw on a refusal. */
function createApiClient(accessToken) {
  async function sendRequest(method, path, body) {
    const response = await fetch(`${serverUrl}/api/v1${path}`, {
      method: method.toUpperCase(),
      headers: { Authorization: `Bearer ${accessToken}`, 'Content-Type': 'application/json' },
      body: JSON.stringify(body),
    });
    if (!response.ok) {
      throw new Error(`${method} ${path} returned ${response.status}: ${(await response.text()).slice(0, 2000)}`);
    }
    return response.status === 204 ? null : response.json();
  }
  return Object.fromEntries(
    ['get', 'post', 'put', 'patch', 'delete'].map((method) => [method, sendRequest.bind(null, method)]),
  );
}

/** Returns `{ owner, manager, crew, booker }`, each with `account`, `tokens` and `api`, of a new or the demo business. */
export async function createSessions({ isDemo = false } = {}) {
  const commandArguments = [
    '-C',
    'server',
    'run',
    'python',
    'manage.py',
    'create_test_sessions',
    ...(isDemo ? ['--demo'] : []),
  ];
  const { stdout } = await promisify(execFile)('poetry', commandArguments, {
    env: { ...process.env, ...serverEnvironment },
  });
  return Object.fromEntries(
    JSON.parse(stdout).map(({ account, ...tokens }) => [
      account.role,
      { account, tokens, api: createApiClient(tokens.accessToken) },
    ]),
  );
}
