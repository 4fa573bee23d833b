import { once } from 'node:events';
import express from 'express';
import startDevelopmentApi from '../../../dev/startDevelopmentApi.js';
import { createTestDatabase } from '../../support/testDatabase.js';
import launchChromium from './launchChromium.js';

const PHONE_CONTEXT_OPTIONS = {
  viewport: { width: 390, height: 844 },
  locale: 'en-US',
  timezoneId: 'UTC',
};
const ACTION_TIMEOUT_MS = 20_000;

/**
 * Runs the API, the exported preview and Chromium for the tests of one file. Returns api, for the
 * factories in test/support, and openDevice, which resolves to a page with its own storage. An
 * uncaught error in any page fails the test.
 */
export function setUpTestBrowser() {
  const api = {};
  const pageErrors = [];
  let previewServer;
  let browser;

  beforeAll(async () => {
    Object.assign(api, await startDevelopmentApi({ databaseUrl: await createTestDatabase() }));
    previewServer = express()
      .use(express.static(process.env.TEST_PREVIEW_DIRECTORY))
      .listen(0, '127.0.0.1');
    await once(previewServer, 'listening');
    browser = await launchChromium();
  });

  // Jest runs the next two hooks even when launchChromium has thrown.
  afterEach(async () => {
    for (const context of browser?.contexts() ?? []) {
      await context.close();
    }
    const [firstPageError] = pageErrors.splice(0);
    if (firstPageError) {
      throw firstPageError;
    }
  });

  afterAll(async () => {
    await browser?.close();
    previewServer.close();
    await api.stop();
  });

  async function openDevice() {
    const context = await browser.newContext(PHONE_CONTEXT_OPTIONS);
    context.setDefaultTimeout(ACTION_TIMEOUT_MS);
    context.on('weberror', (webError) => pageErrors.push(webError.error()));
    const page = await context.newPage();
    await page.goto(`http://127.0.0.1:${previewServer.address().port}/?api_port=${api.port}`);
    return page;
  }

  return { api, openDevice };
}
