// Each value of E2E_INSTANCE has its own ports, database and output, so that several runs can share a machine.
const instance = Number(process.env.E2E_INSTANCE ?? 0);
const firstPort = 18_000 + instance * 10;

export const ports = { api: firstPort, preview: firstPort + 1, smtp: firstPort + 2, inbox: firstPort + 3 };
export const serverUrl = `http://127.0.0.1:${ports.api}`;
export const inboxUrl = `http://127.0.0.1:${ports.inbox}`;
export const previewUrl = `http://127.0.0.1:${ports.preview}/preview.html?serverPort=${ports.api}`;
export const outputDirectory = `dist/e2e-${instance}`;

const databaseUrl = new URL(process.env.DATABASE_URL ?? 'postgres://127.0.0.1:5432/tureen');
databaseUrl.pathname = `/tureen_e2e_${instance}`;

export const serverEnvironment = {
  DJANGO_SETTINGS_MODULE: 'dev.settings',
  DATABASE_URL: databaseUrl.href,
  PUBLIC_URL: serverUrl,
  EMAIL_URL: `smtp://127.0.0.1:${ports.smtp}`,
  MEDIA_ROOT: `var/e2e-media-${instance}`,
};
