import {afterEach, expect, it, vi} from 'vitest';

import {letScreenRedraw, resumeLongWorkWith} from './scheduling';

afterEach(() => {
  vi.useRealTimers();
  resumeLongWorkWith(resume => setTimeout(resume, 0));
});

it('resumes long work while the timers stand still', async () => {
  vi.useFakeTimers({toFake: ['setTimeout']});
  resumeLongWorkWith(setImmediate);

  await expect(letScreenRedraw()).resolves.toBeUndefined();
});
