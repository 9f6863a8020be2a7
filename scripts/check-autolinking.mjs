/** Checks, in the output of `react-native config`, that each native library links on both platforms. */
import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';

const readJson = path => JSON.parse(readFileSync(path, 'utf8'));
const hasPodspec = name =>
  readdirSync(`node_modules/${name}`).some(file => file.endsWith('.podspec'));

const linkedLibraries = readJson(process.argv[2]).dependencies;
const nativeLibraries = Object.keys(readJson('package.json').dependencies).filter(
  name => name !== 'react-native' && hasPodspec(name),
);

for (const name of nativeLibraries) {
  for (const platform of ['android', 'ios']) {
    assert(linkedLibraries[name]?.platforms[platform], `${name} does not autolink on ${platform}`);
  }
}
console.log(`${nativeLibraries.length} native libraries autolink on Android and iOS`);
