import { jobDetailRules } from './jobDetailRules';

export const jobRules = { ...jobDetailRules };
