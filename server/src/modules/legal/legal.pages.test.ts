import { describe, expect } from 'vitest';
import { it } from '../../../test/fixtures.js';

describe('the legal pages', () => {
  it.for(['/terms', '/privacy'])(
    '%s names the configured contact address',
    async (path, { server }) => {
      const response = await server.anonymous.get(path).expect(200);

      expect(response.text).toContain(`mailto:${server.services.settings.supportEmail}`);
    },
  );

  it('states the limits that the server enforces', async ({ server }) => {
    const response = await server.anonymous.get('/terms');

    expect(response.text).toMatch(/50 items and 10 outfits.*100 AI jobs/s);
  });
});
