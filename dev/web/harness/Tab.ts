import type {Login} from '@ustapad/core/data/api/AuthApi';
import type {Locator, Page} from 'playwright-core';

function oneLine(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

/** A browser tab, used as a person would: by what it shows. */
export class Tab {
  constructor(readonly page: Page) {}

  /** The topmost dialog, or else the page. */
  get front(): Locator {
    return this.page.locator('body, dialog[open]').last();
  }

  async click(name: string): Promise<void> {
    const named = (role: 'button' | 'link' | 'radio'): Locator =>
      this.front.getByRole(role, {name, exact: true});
    await named('button').or(named('link')).or(named('radio')).last().click();
  }

  field(label: string): Locator {
    return this.front
      .getByLabel(label, {exact: true})
      .and(this.page.locator('input, textarea, select'));
  }

  async fill(fields: Record<string, string>): Promise<void> {
    for (const [label, text] of Object.entries(fields))
      await this.field(label).fill(text);
  }

  /** Opens a form with this button, fills it in and saves it. */
  async enter(
    opener: string,
    fields: Record<string, string> = {},
  ): Promise<void> {
    const dialogs = this.page.locator('dialog[open]');
    const form = dialogs.nth(await dialogs.count());
    await this.click(opener);
    await this.fill(fields);
    await this.click('Save');
    await form.waitFor({state: 'detached'});
  }

  /** Presses each `{Key}`, and types the rest. */
  async type(keys: string): Promise<void> {
    for (const [text, key] of keys.matchAll(/\{(.+?)\}|[^{]+/g)) {
      await (key
        ? this.page.keyboard.press(key)
        : this.page.keyboard.type(text));
    }
  }

  async signIn({email, password}: Login): Promise<void> {
    await this.fill({Email: email, Password: password});
    await this.click('Sign in');
  }

  async signOut(confirmation = 'Sign out'): Promise<void> {
    await this.page.getByRole('banner').getByLabel('Sign out').click();
    await this.click(confirmation);
    await this.field('Password').waitFor();
  }

  async waitFor(text: string | RegExp): Promise<void> {
    await this.page
      .getByText(text, {exact: true})
      .filter({visible: true})
      .first()
      .waitFor();
  }

  /** Waits until the browser has the panel's own files, and then cuts the connection. */
  async goOffline(): Promise<void> {
    await this.page.waitForFunction(
      () => navigator.serviceWorker.controller !== null,
    );
    await this.page.context().setOffline(true);
  }

  goOnline(): Promise<void> {
    return this.page.context().setOffline(false);
  }

  async openAnother(path: string): Promise<Tab> {
    const tab = new Tab(await this.page.context().newPage());
    await tab.page.goto(path);
    return tab;
  }

  /** The path of the file that this button saves. */
  async download(button: string): Promise<string> {
    const [download] = await Promise.all([
      this.page.waitForEvent('download'),
      this.click(button),
    ]);
    return download.path();
  }

  // These are properties, so that they can be handed to `expect.poll`.
  readonly text = async (): Promise<string> =>
    oneLine(await this.front.innerText());
  readonly rows = async (): Promise<string[]> =>
    (await this.page.locator('tbody tr:has(td)').allInnerTexts()).map(oneLine);
  readonly rowNames = (): Promise<string[]> =>
    this.page.locator('tbody [data-opens-row]').allInnerTexts();
  readonly balance = (): Promise<string> =>
    this.page
      .getByRole('region', {name: 'Balance'})
      .locator('p')
      .first()
      .innerText();
  readonly focused = (): Promise<string> =>
    this.page.locator(':focus').innerText();
  readonly documentText = async (): Promise<string> =>
    oneLine(await this.page.frameLocator('iframe').locator('body').innerText());
}
