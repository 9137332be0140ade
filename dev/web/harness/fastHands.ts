import type {Locator} from 'playwright-core';

import type {Tab} from './Tab';

const CONTROL = 2;
const ENTER = {key: 'Enter', windowsVirtualKeyCode: 13};
const NAMED_KEYS: Record<string, object> = {
  Enter: {...ENTER, text: '\r'},
  'Control+Enter': {...ENTER, modifiers: CONTROL},
  'Control+a': {key: 'a', windowsVirtualKeyCode: 65, modifiers: CONTROL},
  Tab: {key: 'Tab', windowsVirtualKeyCode: 9},
  Backspace: {key: 'Backspace', windowsVirtualKeyCode: 8},
  ArrowRight: {key: 'ArrowRight', windowsVirtualKeyCode: 39},
};

/** As `tab.type`, but with no time at all between the keys, however busy the machine is. */
export async function typeAtOnce(
  {page}: Tab,
  keys: string,
  atMs = Date.now(),
): Promise<void> {
  const chromium = await page.context().newCDPSession(page);
  const timestamp = atMs / 1000;
  const presses = [...keys.matchAll(/\{(.+?)\}|./g)].map(([text, name]) =>
    name ? NAMED_KEYS[name] : {key: text, text},
  );
  await Promise.all(
    presses.flatMap(press =>
      (['keyDown', 'keyUp'] as const).map(type =>
        chromium.send('Input.dispatchKeyEvent', {type, timestamp, ...press}),
      ),
    ),
  );
}

/** Leaves what is drawn on the screen for as long as a person takes to read it. */
export async function glance({page}: Tab): Promise<void> {
  await page.evaluate(() => new Promise(requestAnimationFrame));
  await page.waitForTimeout(700);
}

/** The second click comes once the first has shown `result`, and so has moved the rows. */
export async function doubleClick(
  tab: Tab,
  button: Locator,
  result: string | RegExp,
): Promise<void> {
  await button.click();
  await tab.waitFor(result);
  await tab.page.mouse.down({clickCount: 2});
  await tab.page.mouse.up({clickCount: 2});
}
