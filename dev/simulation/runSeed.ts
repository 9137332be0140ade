import {setImmediate} from 'node:timers/promises';

import {aJpegUri} from '../client/testPhoto';
import {script} from './script';
import {Server} from './world/Server';
import {Timeline} from './world/Timeline';
import {World} from './world/World';

export interface Run {
  seed: number;
  story: string[];
  problems: string[];
}

// Starting the app takes about as long as a run, so runs share it and empty its store.
const server = new Server();
const photoUri = await aJpegUri();
await server.ready();

/** The same seed gives the same run. Await one before beginning the next. */
export async function runSeed(seed: number): Promise<Run> {
  const timeline = new Timeline(seed, server.heldPulls);
  const reportUnhandled = (error: Error): void =>
    timeline.report(`Unhandled: ${error.stack}`);
  process.on('unhandledRejection', reportUnhandled);
  try {
    await timeline.play(script(new World(timeline, server, photoUri)));
    return {seed, story: timeline.story, problems: timeline.problems};
  } finally {
    server.restore([]);
    await setImmediate();
    timeline.close();
    process.off('unhandledRejection', reportUnhandled);
  }
}
