import { spawnSync } from 'node:child_process';

import { buildMailInboxCommand, compileServerCatalogues, MANAGE, runCommand, startServices } from './processes.mjs';

const PREREQUISITES = [
  ['poetry --version', 'Poetry is not installed. See "Before you start" in README.md.'],
  ['poetry -C server run python -c "import django"', 'Python packages are missing. Run: poetry -C server install'],
  [
    'poetry -C server run python -c "import weasyprint"',
    'Pango is not installed. See "Before you start" in README.md.',
  ],
  ['msgfmt --version', 'GNU gettext is not installed. See "Before you start" in README.md.'],
];

for (const [command, message] of PREREQUISITES) {
  if (spawnSync(command, { shell: true }).status !== 0) {
    console.error(message);
    process.exit(1);
  }
}

// DEV_HOST is this computer's LAN address, for a phone on the same Wi-Fi. Without it, everything stays on loopback.
const lanHost = process.env.DEV_HOST;
if (lanHost) {
  process.env.PUBLIC_URL ??= `http://${lanHost}:8000`;
  process.env.ALLOWED_HOSTS ??= `127.0.0.1,localhost,${lanHost}`;
  process.env.REACT_NATIVE_PACKAGER_HOSTNAME = lanHost;
}

console.log('Preparing the database and the demo caterer…');
compileServerCatalogues();
runCommand(`${MANAGE} prepare_database`);
runCommand(`${MANAGE} seed_demo`);

console.log(`
  App preview   http://localhost:8081/preview.html   (logins: dev/accounts.json)
  Mail inbox    http://127.0.0.1:1080                (sign-in codes arrive here)
  Order page    http://127.0.0.1:8000/order/juniper-rye
  Web sign-up   http://127.0.0.1:8000/signup
  API           http://127.0.0.1:8000/api/v1
`);

startServices(
  {
    mail: buildMailInboxCommand({ smtpPort: 1025, webPort: 1080 }),
    api: `${MANAGE} runserver ${lanHost ? '0.0.0.0' : '127.0.0.1'}:8000`,
    worker: `${MANAGE} procrastinate worker`,
    metro: `node -r ./dev/disableLanProbe.cjs node_modules/expo/bin/cli start ${lanHost ? '--lan' : '--localhost'}`,
  },
  { EXPO_PUBLIC_FOLDER: 'dev/preview/public' },
);
