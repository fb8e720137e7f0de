import { join } from 'node:path';

import AxeBuilder from '@axe-core/playwright';
import { test as baseTest, expect, type Page } from '@playwright/test';

import { SAMPLE_PASSWORD } from '../../dev/sample/samplePassword';

/** Drives the preview by role and label, as a user of a screen reader would. */
export class AppDriver {
  constructor(readonly page: Page) {}

  /** Presses the first match: an empty state repeats the + button's label. */
  async pressButton(name: string | RegExp, role: Parameters<Page['getByRole']>[0] = 'button') {
    await this.page.getByRole(role, { name, exact: true }).first().click();
  }

  async selectTab(name: string) {
    await this.pressButton(name, 'tab');
  }

  getField(label: string) {
    return this.page
      .getByLabel(label, { exact: true })
      .and(this.page.locator(':is(input, textarea):not([inert] *):visible'));
  }

  async fillField(label: string, text: string) {
    await this.getField(label).fill(text);
  }

  getText(text: string | RegExp) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  async unlockBook(password: string) {
    await this.page.getByRole('button', { name: 'Unlock', exact: true }).waitFor();
    await this.fillField('Password', password);
    await this.pressButton('Unlock');
  }

  async openSampleBook(url = '/?sample') {
    await this.page.goto(url);
    await this.unlockBook(SAMPLE_PASSWORD);
    await this.page.getByRole('tab', { name: 'Notes' }).waitFor();
  }

  /** Completes setup on a fresh install and returns the recovery words. */
  async createBook(password: string) {
    await this.page.goto('/');
    await this.pressButton('Start a new book');
    await this.fillField('Password', password);
    await this.fillField('Type it again', password);
    await this.pressButton('Continue');
    return this.confirmRecoveryWords();
  }

  async confirmRecoveryWords() {
    const wordRows = this.page.getByRole('group', { name: /^Word \d+: / });
    await expect(wordRows).toHaveCount(24);
    const words = (await wordRows.allTextContents()).map((text) => text.replace(/^\d+/, ''));
    await this.pressButton('I wrote it down');
    const fields = this.page.getByRole('textbox', { name: /^Word \d+$/ });
    await expect(fields).toHaveCount(3);
    for (const field of await fields.all()) {
      const position = Number((await field.getAttribute('aria-label'))?.replace('Word ', ''));
      await field.fill(words[position - 1]);
    }
    await this.pressButton('Finish');
    return words;
  }

  async runDevAction(label: string) {
    await this.page.locator('#dev-menu summary').click();
    await this.pressButton(label);
  }

  async selectDevChoice(label: string, value: string) {
    await this.page.locator('#dev-menu summary').click();
    await this.page.locator('#dev-menu').getByLabel(label).selectOption(value);
  }

  /** Checks the screen with axe, and saves a screenshot when `SCREENSHOT_DIRECTORY` is set. */
  async captureScreen(name: string) {
    const { violations } = await new AxeBuilder({ page: this.page }).exclude('#dev-menu').analyze();
    const outputDirectory = process.env.SCREENSHOT_DIRECTORY;
    if (outputDirectory) {
      const path = join(outputDirectory, test.info().project.name, `${name}.png`);
      await this.page.screenshot({ path, style: '#dev-menu { display: none }' });
    }
    const seriousViolations = violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .map(({ id, nodes }) => `${id}: ${nodes[0].html} ${nodes[0].failureSummary}`);
    expect.soft(seriousViolations, `accessibility of ${name}`).toEqual([]);
  }
}

/** Every test fails on a console error, an uncaught exception or a request to another origin. */
export const test = baseTest.extend<{ app: AppDriver }>({
  app: async ({ page, context, baseURL }, runTest) => {
    const problems: string[] = [];
    context.on('console', (message) => message.type() === 'error' && problems.push(message.text()));
    context.on('weberror', (webError) => problems.push(String(webError.error().stack)));
    await context.route(
      (url) => url.origin !== baseURL,
      (route) => {
        problems.push(`Outside request: ${route.request().url()}`);
        return route.abort();
      },
    );
    await runTest(new AppDriver(page));
    expect(problems).toEqual([]);
  },
});

export { expect };
