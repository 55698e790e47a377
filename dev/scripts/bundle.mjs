import { statSync } from 'node:fs';

import { runCommand } from './processes.mjs';

const HERMES_DIRECTORIES = { linux: 'linux64-bin', darwin: 'osx-bin', win32: 'win64-bin' };
const hermesCompiler = `node_modules/hermes-compiler/hermesc/${HERMES_DIRECTORIES[process.platform]}/hermesc`;
const env = { EXPO_PUBLIC_SERVER_URL: process.env.EXPO_PUBLIC_SERVER_URL ?? 'https://tureen.example' };

for (const platform of ['android', 'ios']) {
  const outputDirectory = `dist/${platform}`;
  runCommand(
    `npx expo export:embed --platform ${platform} --dev false --entry-file index.js --bundle-output ${outputDirectory}/main.js --assets-dest ${outputDirectory}`,
    env,
  );
  runCommand(
    `${hermesCompiler} -O -w -emit-binary -output-source-map -out ${outputDirectory}/main.hbc ${outputDirectory}/main.js`,
  );
  console.log(`${platform}: ${(statSync(`${outputDirectory}/main.hbc`).size / 1e6).toFixed(2)} MB of Hermes bytecode`);
}
runCommand('npx expo-modules-autolinking verify');
