/** Checks that a release bundle has no development module and no test login. */
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { relative } from 'node:path';

const DEVELOPMENT_MODULE = /^(dev|e2e|test-data)\/|^src\/.*\.test\.|\/react-native-web\//;

const bundlePath = process.argv[2];
const bundle = readFileSync(bundlePath, 'utf8');
const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
const modulePaths = sources.map(source => relative('.', source));
const accounts = JSON.parse(readFileSync('dev/accounts.json', 'utf8'));

assert(modulePaths.includes('App.tsx'), 'The source map does not list App.tsx');
for (const path of modulePaths) {
  assert(!DEVELOPMENT_MODULE.test(path), `The bundle contains the development module ${path}`);
}
for (const credential of accounts.flatMap(({ email, password }) => [email, password])) {
  assert(!bundle.includes(credential), `The bundle contains the test login ${credential}`);
}
console.log(`${modulePaths.length} modules, with no development module or test login`);
