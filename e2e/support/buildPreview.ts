import { request } from '@playwright/test';

import { PREVIEW_PORT } from './environment';

/** Metro bundles on the first request, which must not count against the first test's timeout. */
export default async function buildPreview() {
  const client = await request.newContext({ baseURL: `http://localhost:${PREVIEW_PORT}`, timeout: 900_000 });
  const html = await (await client.get('/')).text();
  const bundleUrl = /<script src="([^"]+)"/.exec(html)?.[1];
  const response = await client.get(bundleUrl ?? '/missing-bundle-url');
  if (!response.ok()) throw new Error(`the preview failed to bundle: ${(await response.text()).slice(0, 2000)}`);
}
