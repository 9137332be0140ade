import {rm} from 'node:fs/promises';

import type {TestProject} from 'vitest/node';

import {buildPanel} from './buildPanel';

declare module 'vitest' {
  interface ProvidedContext {
    panelFolder: string;
  }
}

export async function setup(
  project: TestProject,
): Promise<() => Promise<void>> {
  const folder = await buildPanel();
  project.provide('panelFolder', folder);
  return () => rm(folder, {recursive: true});
}
