import { test as base, expect } from '@playwright/test';
import { PreviewApp } from './PreviewApp';

export { expect };

/** Every test fails on an uncaught error, and on a request to another origin. */
export const test = base.extend<{ app: PreviewApp }>({
  app: async ({ page, context, baseURL }, provide) => {
    const problems: string[] = [];
    page.on('pageerror', (error) => problems.push(`Uncaught error: ${error.message}`));
    context.on('request', (request) => {
      const url = new URL(request.url());
      if (url.protocol !== 'data:' && url.origin !== baseURL) problems.push(`Request to ${url}`);
    });

    await provide(new PreviewApp(page));

    expect(problems).toEqual([]);
  },
});
