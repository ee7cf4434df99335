import { housekeepingJob } from '../db/housekeeping.job.ts';
import { discardPhotosJob } from '../photos/discardPhotos.job.ts';
import type { Job } from './job.ts';

export const JOBS: Job[] = [discardPhotosJob, housekeepingJob];
