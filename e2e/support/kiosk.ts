import { expect } from '@playwright/test';
import { enterPin, openSettings } from './appLock';

export const ownerPin = '2468';
export const techPin = '1357';

export function setKioskPin(member, pin) {
  return member.call('PUT', '/profile/kiosk-pin', { pin });
}

/** Olive Owner and the technician Cody Marsh, who both have a PIN. */
export async function createKioskCompany(backend) {
  const owner = await backend.createOwner();
  const tech = await backend.createMember(owner, 'tech', 'Cody Marsh');
  await setKioskPin(owner, ownerPin);
  await setKioskPin(tech, techPin);
  return { owner, tech };
}

export async function openKioskSetup(phone) {
  await openSettings(phone);
  await phone.tapText('Use this device as a kiosk');
}

export function waitForNames(phone) {
  return expect(phone.getText('Tap your name')).toBeVisible({ timeout: 15_000 });
}

/** Starts on the kiosk setup screen. */
export async function submitKioskSetup(phone) {
  await phone.fill({ 'Kiosk name': 'Shop door' });
  await phone.tap('Start kiosk');
  await waitForNames(phone);
}

/** Starts a kiosk as a new office member, so that the session of `owner` stays valid. */
export async function launchKiosk(phone, backend, owner) {
  await phone.launch(await backend.createMember(owner, 'office', 'June Alvarez'));
  await openKioskSetup(phone);
  await submitKioskSetup(phone);
}

export async function restartKiosk(phone) {
  await phone.page.reload();
  await waitForNames(phone);
}

export async function submitMemberPin(phone, name, pin) {
  await phone.tapText(name);
  await enterPin(phone, pin);
}

export function listShifts(backend, { memberId }) {
  return backend.queryDatabase(
    `select source, out_at is not null as closed, is_from_deactivated_member as flagged
     from shifts where member_id = $1`,
    [memberId],
  );
}
