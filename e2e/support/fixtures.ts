import { test as baseTest, expect } from '@playwright/test';
import { PreviewPage } from './PreviewPage';

export { expect };

/** Provides `app`, and fails a test whose page logs an error or a warning. */
export const test = baseTest.extend<{ app: PreviewPage }>({
  app: async ({ page }, provideFixture) => {
    const messages: string[] = [];
    page.on('pageerror', (error) => messages.push(error.message));
    page.on('console', (message) => {
      if (['error', 'warning'].includes(message.type())) {
        messages.push(message.text());
      }
    });

    await provideFixture(new PreviewPage(page));

    if (!page.url().includes('render-error')) {
      expect(messages).toEqual([]);
    }
  },
});
