import { spawnSync } from 'node:child_process';

import concurrently from 'concurrently';

const ENVIRONMENT = {
  DJANGO_SETTINGS_MODULE: 'dev.settings',
  PYTHONUNBUFFERED: '1',
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_NO_TYPESCRIPT_SETUP: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

export const MANAGE = 'poetry -C server run python manage.py';

/** Runs `command` to completion, and exits with its status if it fails. */
export function runCommand(command, env = {}) {
  const { status } = spawnSync(command, {
    shell: true,
    stdio: 'inherit',
    env: { ...process.env, ...ENVIRONMENT, ...env },
  });
  if (status !== 0) {
    process.exit(status ?? 1);
  }
}

export function compileServerCatalogues(env) {
  runCommand(`${MANAGE} compilemessages --ignore .venv --verbosity 0`, env);
}

/** Runs the commands side by side, and stops all of them when one exits. */
export function startServices(commandsByName, env = {}) {
  const commands = Object.entries(commandsByName).map(([name, command]) => ({
    name,
    command,
    env: { ...ENVIRONMENT, ...env },
  }));
  concurrently(commands, { killOthersOn: ['failure', 'success'], prefixColors: 'auto' }).result.catch(() => {
    process.exitCode = 1;
  });
}

export function buildMailInboxCommand({ smtpPort, webPort }) {
  return `npx maildev --silent --ip 127.0.0.1 --web-ip 127.0.0.1 --smtp ${smtpPort} --web ${webPort}`;
}
