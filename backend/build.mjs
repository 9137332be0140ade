// Fills dist/ with all that a server needs: main.js, the web panel, and a
// package.json that lists only production dependencies, at the tested versions.
import {cp, readFile, rm, writeFile} from 'node:fs/promises';
import {join} from 'node:path';

import {build} from 'esbuild';

const at = path => join(import.meta.dirname, path);
const readJson = async path => JSON.parse(await readFile(at(path), 'utf8'));

const {version, dependencies} = await readJson('package.json');
const {packages} = await readJson('../package-lock.json');
const names = Object.keys(dependencies);

function lockedVersion(name) {
  const path = `node_modules/${name}`;
  return (packages[`backend/${path}`] ?? packages[path]).version;
}

const manifest = {
  name: 'ustapad-server',
  version,
  private: true,
  type: 'module',
  engines: packages[''].engines,
  dependencies: Object.fromEntries(
    names.map(name => [name, lockedVersion(name)]),
  ),
};

await rm(at('dist'), {recursive: true, force: true});
await build({
  entryPoints: [at('src/main.ts')],
  outfile: at('dist/main.js'),
  bundle: true,
  external: names,
  platform: 'node',
  format: 'esm',
  target: 'node20',
});
await writeFile(at('dist/package.json'), JSON.stringify(manifest, null, 2));
await cp(at('../web/dist'), at('dist/web'), {recursive: true});
