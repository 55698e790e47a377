import { MANAGE, runCommand } from './processes.mjs';

runCommand(`${MANAGE} spectacular --file openapi.yaml --validate --fail-on-warn`);
runCommand('npx rtk-query-codegen-openapi openapi-codegen.config.js');
