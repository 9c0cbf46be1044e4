import { parseArgs } from 'node:util';
import { z } from 'zod';
import { resolveUserPath } from '../../scripts/imaging/arguments.js';
import { findOrCreateUser } from '../../src/modules/account/user.service.js';
import { runJobsUntilIdle } from '../../src/modules/ai-jobs/job-runner.js';
import { emailSchema } from '../../src/modules/auth/auth.schemas.js';
import { runProcess } from '../../src/process/lifecycle.js';
import { StartupError } from '../../src/process/startup-error.js';
import { devPlanSchema, setDevPlan } from '../dev-plans.js';
import { createDevServices, readDevConfig } from '../dev-services.js';
import { importPhoto } from './import-photo.js';
import { listPhotos } from './list-photos.js';

const USAGE =
  'usage: seed:photos <directory> [--email ADDRESS] [--plan PLAN] [--limit N] [--uncut]';

const optionsSchema = z.object({
  directory: z.string(),
  email: emailSchema.default('photos@pleat.test'),
  plan: devPlanSchema.default('yearly'),
  limit: z.coerce.number().int().positive().optional(),
  uncut: z.boolean().default(false),
});

function parseOptions(): z.infer<typeof optionsSchema> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      email: { type: 'string' },
      plan: { type: 'string' },
      limit: { type: 'string' },
      uncut: { type: 'boolean' },
    },
  });
  const { data, error } = optionsSchema.safeParse({ ...values, directory: positionals.at(0) });
  if (error) throw new StartupError(`${z.prettifyError(error)}\n${USAGE}`);
  return data;
}

await runProcess(async () => {
  const { directory, email, plan, limit, uncut } = parseOptions();
  const photos = await listPhotos(resolveUserPath(directory), limit);
  const services = await createDevServices(readDevConfig());
  const user = await findOrCreateUser(services.database, email);
  await setDevPlan(services, user.id, plan);

  for (const photo of photos)
    await importPhoto(services, user.id, photo, { shouldRemoveBackground: !uncut });
  await runJobsUntilIdle(services);
  console.log(`Imported ${photos.length} photos into ${email}`);
  await services.database.$client.end();
});
