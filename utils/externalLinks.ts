import { Linking, Platform } from 'react-native';
import type { SiteFields } from '../domain/customers/records';
import { i18n } from '../i18n';
import { showErrorToast } from './toasts';

export function openExternalUrl(url: string): void {
  Linking.openURL(url).catch(() => showErrorToast(i18n.t('common.cannotOpenLink')));
}

/** Drops an extension or a note, such as "x12" or "(cell)", which would change the number. */
function getDialableNumber(phone: string): string {
  return (/\+?[\d(][\d\s().-]*/.exec(phone)?.[0] ?? '').replace(/[^\d+]/g, '');
}

export function startCall(phone: string): void {
  openExternalUrl(`tel:${getDialableNumber(phone)}`);
}

export function startTextMessage(phone: string): void {
  openExternalUrl(`sms:${getDialableNumber(phone)}`);
}

export function startEmail(email: string): void {
  openExternalUrl(`mailto:${encodeURIComponent(email).replace('%40', '@')}`);
}

/** Opens the phone's map app at the site's coordinates, or at its address without them. */
export function openSiteInMaps({
  address,
  lat,
  lng,
}: Pick<SiteFields, 'address' | 'lat' | 'lng'>): void {
  const query = encodeURIComponent(lat === null || lng === null ? address : `${lat},${lng}`);
  openExternalUrl(
    Platform.OS === 'android' ? `geo:0,0?q=${query}` : `https://maps.apple.com/?q=${query}`,
  );
}
