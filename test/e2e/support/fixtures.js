import { test as baseTest, expect } from '@playwright/test';

const LOCAL_HOSTNAMES = ['localhost', '127.0.0.1', ''];

export const test = baseTest.extend({
  /** Fails the test on any console error, uncaught exception or request off localhost. */
  errorGuard: [
    async ({ context }, use) => {
      const errors = [];
      context.on('console', (message) => message.type() === 'error' && errors.push(`Console error: ${message.text()}`));
      context.on('weberror', (webError) => errors.push(`Uncaught exception: ${webError.error().stack}`));
      context.on('request', (request) => {
        if (!LOCAL_HOSTNAMES.includes(new URL(request.url()).hostname))
          errors.push(`Request off localhost: ${request.url()}`);
      });
      await use();
      expect(errors).toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
