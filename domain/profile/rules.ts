import type { Member } from '../company/records';
import { putRecord } from '../records';
import { requireRecord, type Rule } from '../rule';
import { assertValid, checkNumber, checkPhone, checkText, maxLengths } from '../validation';

export type ProfileFields = Pick<Member, 'name' | 'phone'>;

export interface FeedbackInput {
  id: string;
  message: string;
  /** The files may be uploaded after the feedback is sent. */
  photoFileIds: string[];
  appVersion: string;
  deviceName: string;
}

export const maxFeedbackPhotoCount = 4;

const updateProfile: Rule<Partial<ProfileFields>> = {
  permission: 'profile.edit',
  *apply(patch, { memberId }) {
    const current = yield* requireRecord('member', memberId);
    const { name = current.name, phone = current.phone } = patch;
    assertValid({
      name: checkText(name, { required: true, maxLength: maxLengths.name }),
      phone: checkPhone(phone),
    });
    return [putRecord('member', { ...current, name, phone })];
  },
};

/** Changes no synced record: only the server keeps feedback. It is a mutation to work offline. */
const sendFeedback: Rule<FeedbackInput> = {
  permission: 'profile.edit',
  *apply({ message, photoFileIds, appVersion, deviceName }, { memberId }) {
    yield* requireRecord('member', memberId);
    assertValid({
      message: checkText(message, { required: true, maxLength: maxLengths.notes }),
      photoFileIds: checkNumber(photoFileIds.length, { max: maxFeedbackPhotoCount }),
      appVersion: checkText(appVersion, { maxLength: maxLengths.name }),
      deviceName: checkText(deviceName, { maxLength: maxLengths.name }),
    });
    return [];
  },
};

export const profileRules = { updateProfile, sendFeedback };
