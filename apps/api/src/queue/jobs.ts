import { checkDueFieldsJob, checkSavedFieldJob } from '../alerts/checkFields.job.ts';
import { analyseJob } from '../analyses/analyse.job.ts';
import { housekeepingJob } from '../db/housekeeping.job.ts';
import { discardPhotosJob } from '../photos/discardPhotos.job.ts';
import type { Job } from './job.ts';

export const JOBS: Job[] = [
  analyseJob,
  checkDueFieldsJob,
  checkSavedFieldJob,
  discardPhotosJob,
  housekeepingJob,
];
