import { openURL } from 'expo-linking';

import { showToast } from '@/stores/toastStore';
import { i18n } from '@/translations/i18n';

/** `url` is a `tel:` link that the app built, or a web address that the place schemas passed. */
export function openLink(url: string): void {
  openURL(url).catch(() => showToast({ message: i18n.t('places.detail.linkFailed') }));
}
