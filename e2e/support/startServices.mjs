import { cpSync } from 'node:fs';
import { createServer } from 'node:http';

import serveStaticFile from 'serve-handler';

import {
  buildMailInboxCommand,
  compileServerCatalogues,
  MANAGE,
  runCommand,
  startServices,
} from '../../dev/scripts/processes.mjs';
import { outputDirectory, ports, serverEnvironment } from './environment.mjs';

const previewDirectory = `${outputDirectory}/preview`;
const shouldKeepDatabase = Boolean(process.env.E2E_KEEP_DATABASE);

runCommand(
  `npx expo export:embed --platform web --dev false --minify false --entry-file dev/preview/index.tsx --bundle-output ${previewDirectory}/preview.js --assets-dest ${previewDirectory}`,
);
cpSync('dev/preview/public', previewDirectory, { recursive: true });
compileServerCatalogues(serverEnvironment);
runCommand(`${MANAGE} prepare_database ${shouldKeepDatabase ? '' : '--recreate'}`, serverEnvironment);
if (process.argv.includes('--seed')) {
  runCommand(`${MANAGE} seed_demo`, serverEnvironment);
}

const previewConfig = {
  public: previewDirectory,
  cleanUrls: false,
  rewrites: [{ source: '/dev/preview/index.bundle', destination: '/preview.js' }],
};
createServer((request, response) => serveStaticFile(request, response, previewConfig))
  .listen(ports.preview, '127.0.0.1')
  .unref();

startServices(
  {
    mail: buildMailInboxCommand({ smtpPort: ports.smtp, webPort: ports.inbox }),
    api: `${MANAGE} runserver 127.0.0.1:${ports.api} --noreload`,
    worker: `${MANAGE} procrastinate worker`,
  },
  serverEnvironment,
);
