import { attachmentRules } from './attachmentRules';
import { jobDetailRules } from './jobDetailRules';
import { jobLineRules } from './jobLineRules';
import { jobStatusRules } from './jobStatusRules';
import { serviceRequestRules } from './serviceRequestRules';

export const jobRules = {
  ...jobDetailRules,
  ...jobStatusRules,
  ...jobLineRules,
  ...attachmentRules,
  ...serviceRequestRules,
};
