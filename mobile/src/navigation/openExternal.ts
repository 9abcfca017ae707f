/** Leaves the app. */
import { openSettings, openURL } from 'expo-linking';

import { showToast } from '@/stores/toastStore';
import { i18n } from '@/translations/i18n';

function reportFailure(): void {
  showToast({ message: i18n.t('common.linkFailed') });
}

/** `url` is one that the app built, or a web address that a reply's schema has passed. */
export function openLink(url: string): void {
  openURL(url).catch(reportFailure);
}

export function openSystemSettings(): void {
  openSettings().catch(reportFailure);
}
