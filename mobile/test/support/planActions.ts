import { fireEvent, screen, type userEvent } from '@testing-library/react-native';

import { advanceTime, renderApp } from './renderApp';

export const HOME = {
  label: { en: 'Flat in Mong Kok', zh: '旺角住所' },
  lat: 22.319,
  lon: 114.169,
};

type User = ReturnType<typeof userEvent.setup>;

/** From a hotel in Tsim Sha Tsui to an office in Prince Edward. */
export const PLAN_URL = '/plan?from=22.297,114.174&fromName=Hotel&to=22.3245,114.166&toName=Office';
/** To Ho Man Tin, which only minibus 8 serves, and not at night. */
export const MINIBUS_PLAN_URL = '/plan?from=22.297,114.174&to=22.3162,114.182';

export async function chooseEndpoint(user: User, field: 'From' | 'To', name: string) {
  await user.type(screen.getByLabelText(field), name);
  const [suggestion] = await screen.findAllByRole('button', { name: new RegExp(`^${name},`) });
  await user.press(suggestion);
}

export function findItineraryCards() {
  return screen.findAllByRole('button', { name: /^\d\d:\d\d to \d\d:\d\d/ });
}

export async function openFirstItinerary(options: Parameters<typeof renderApp>[0] = {}) {
  const app = await renderApp({ url: PLAN_URL, ...options });
  const [card] = await findItineraryCards();
  await app.user.press(card);
  await screen.findByRole('button', { name: 'Share' });
  return app;
}

/** Presses Share, and reports the picture's map as loaded, which Jest's Image never does. */
export async function pressShare(user: User, buttonName = 'Share') {
  await user.press(screen.getByRole('button', { name: buttonName }));
  fireEvent(await screen.findByTestId('share-card-map', { includeHiddenElements: true }), 'load');
  await advanceTime(0);
}
