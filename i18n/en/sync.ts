import type { MutationType } from '../../domain/mutations';
import { billingMutationTitles } from './billing';
import { crewMutationTitles } from './crews';
import { customerMutationTitles } from './customers';
import { equipmentMutationTitles } from './equipment';
import { homeownerMutationTitles } from './homeowners';
import { jobMutationTitles } from './jobs';
import { mechanicMutationTitles } from './mechanics';
import { profileMutationTitles } from './settings';
import { setupMutationTitles } from './setup';
import { sizingMutationTitles } from './sizing';
import { timeMutationTitles } from './time';
import { wellTestMutationTitles } from './wellTests';

const mutations: Record<MutationType, string> = {
  ...customerMutationTitles,
  ...setupMutationTitles,
  ...sizingMutationTitles,
  ...crewMutationTitles,
  ...jobMutationTitles,
  ...equipmentMutationTitles,
  ...billingMutationTitles,
  ...profileMutationTitles,
  ...timeMutationTitles,
  ...wellTestMutationTitles,
  ...homeownerMutationTitles,
  ...mechanicMutationTitles,
};

export const sync = {
  title: 'Sync',
  mutations,
  failures: {
    unreachable: 'Offline — will send when connected',
    server: 'The server has a problem — will keep trying',
    device: 'This phone could not store an update. Check its free space.',
  },
  waiting: 'Waiting to send',
  notSaved: 'Not saved',
  review: 'Review',
  rejectedCount_one: '{{count}} change was not saved',
  rejectedCount_other: '{{count}} changes were not saved',
  queuedCount_one: '{{count}} change is waiting to send',
  queuedCount_other: '{{count}} changes are waiting to send',
  upToDate: 'Everything is sent',
  upToDateMessage: 'Changes that you make with no signal wait here, and send by themselves.',
  subtitle: 'Changes made on this phone',
  unsent: 'Unsent',
  syncNow: 'Sync now',
  fix: 'Fix',
  photo: 'Photo upload',
  uploading: 'Uploading, {{percent}}%',
  discardTitle: 'Discard this change?',
  discardMessage: 'It was never saved to your company, and cannot be brought back.',
  download: {
    title: 'Getting your company',
    heading: 'Downloading your records',
    message: 'They stay on this phone, so you can work with no signal.',
    progress: '{{formattedCount}} records so far',
    failed: 'The download stopped. It continues from where it was.',
  },
};
