import { analyzeJob } from '../items/jobs/analyze.job.js';
import { enhanceJob } from '../items/jobs/enhance.job.js';
import { removeBackgroundJob } from '../items/jobs/remove-background.job.js';
import { renderJob } from '../items/jobs/render.job.js';
import { repairJob } from '../items/jobs/repair.job.js';
import { modelPreviewJob } from '../model-preview/model-preview.job.js';
import { suggestJob } from '../suggestions/suggest.job.js';
import type { JobHandler } from './job-handler.js';
import type { JobKind } from './job.table.js';

export const JOB_HANDLERS: Record<JobKind, JobHandler> = {
  analyze: analyzeJob,
  enhance: enhanceJob,
  modelPreview: modelPreviewJob,
  removeBg: removeBackgroundJob,
  render: renderJob,
  repair: repairJob,
  suggest: suggestJob,
};
