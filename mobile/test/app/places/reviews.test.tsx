import { screen } from '@testing-library/react-native';

import type { PlaceDetail } from '@/core/places/types';

import { getButton, renderPlace, renderPlaces, waitForSearch } from '../../support/placeActions';

const UPDATED_AT = '2027-01-11T12:00:00+08:00';
const OTHER_REVIEW = { id: 'other', rating: 2, comment: 'Buy watches here', updatedAt: UPDATED_AT };
const OWN_REVIEW = {
  id: 'own',
  rating: 4,
  comment: 'Good tea',
  updatedAt: UPDATED_AT,
  isHidden: false,
};

const getCommentField = () => screen.getByLabelText('Comment (optional)');

async function writeReview(comment: string, fields: Partial<PlaceDetail> = {}) {
  const app = await renderPlace(fields);
  await app.user.press(screen.getByRole('radio', { name: '4 stars' }));
  await app.user.paste(getCommentField(), comment);
  return app;
}

test('a posted review appears as plain text, and counts in the rating', async () => {
  const comment = `</script> "Tom's" tea`;
  const { user } = await writeReview(comment, { reviews: [OTHER_REVIEW] });

  await user.press(getButton('Post'));
  await waitForSearch();

  expect(screen.getByLabelText('Your review, 4 stars, Today')).toBeOnTheScreen();
  expect(screen.getByText(comment)).toBeOnTheScreen();
  expect(screen.getAllByLabelText('rated 3.0 out of 5 by 2 riders')).not.toHaveLength(0);
});

test('the results show the new rating after going back', async () => {
  const { user } = await renderPlaces();
  await user.press(getButton(/^Corner Café/));
  await user.press(await screen.findByRole('radio', { name: '5 stars' }));

  await user.press(getButton('Post'));
  await waitForSearch();
  await user.press(getButton('Back'));

  expect(getButton(/^Corner Café.*rated 5.0 out of 5 by 1 rider/)).toBeOnTheScreen();
});

test('a comment stops at 500 characters', async () => {
  const { user } = await writeReview('x'.repeat(499));

  await user.type(getCommentField(), 'yz');

  expect(screen.getByText('500/500')).toBeOnTheScreen();
});

test.each([
  ['unreachable', 'Not posted yet: Needs connection'],
  [429, 'Not posted yet: Too many requests. Wait a little, then try again.'],
] as const)('a comment that fails as %s stays in the form', async (failure, expectedMessage) => {
  const { user, services } = await writeReview('Good tea');
  services.places.failure = failure;

  await user.press(getButton('Post'));

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(getCommentField()).toHaveDisplayValue('Good tea');
});

test('a posted review shows even if the reload that follows fails', async () => {
  const { user, services } = await writeReview('Good tea');
  jest.spyOn(services.places, 'getPlace').mockRejectedValue(new Error('timeout'));

  await user.press(getButton('Post'));
  await waitForSearch();

  expect(screen.getByLabelText('Your review, 4 stars, Today')).toBeOnTheScreen();
});

test('closing the form asks before typed text is lost', async () => {
  const { user } = await writeReview('Good tea');

  await user.press(getButton('Close'));
  await user.press(getButton('Keep editing'));

  expect(getCommentField()).toHaveDisplayValue('Good tea');
});

test('Discard closes the form without posting', async () => {
  const { user, services } = await writeReview('Good tea');

  await user.press(getButton('Close'));
  await user.press(getButton('Discard'));

  expect(screen.queryByLabelText('Comment (optional)')).toBeNull();
  expect(services.places.places[0].ownReview).toBeNull();
});

test('editing starts from the posted review and replaces it', async () => {
  const { user, services } = await renderPlace({ ownReview: OWN_REVIEW });

  await user.press(getButton('Edit'));
  await user.press(screen.getByRole('radio', { name: '2 stars' }));
  await user.type(getCommentField(), ', slow service');
  await user.press(getButton('Post'));
  await waitForSearch();

  expect(services.places.places[0].ownReview).toMatchObject({
    rating: 2,
    comment: 'Good tea, slow service',
  });
});

test('a review is deleted after a confirmation', async () => {
  const { user } = await renderPlace({ ownReview: OWN_REVIEW });

  await user.press(getButton('Delete'));
  await user.press(getButton('Delete review'));

  expect(await screen.findByText('Been here? Be the first to rate it.')).toBeOnTheScreen();
});

test('a deletion that fails says so and keeps the review', async () => {
  const { user, services } = await renderPlace({ ownReview: OWN_REVIEW });
  services.places.failure = 'unreachable';

  await user.press(getButton('Delete'));
  await user.press(getButton('Delete review'));

  expect(await screen.findByText('Needs connection')).toBeOnTheScreen();
  expect(screen.getByText('Good tea')).toBeOnTheScreen();
});

test('a reported comment reaches the server with its reason, and disappears', async () => {
  const { user, services } = await renderPlace({ reviews: [OTHER_REVIEW] });

  await user.press(getButton('Report this comment'));
  await user.press(getButton('Spam or advertising'));
  await waitForSearch();

  expect(services.places.reports).toEqual([{ reviewId: 'other', reason: 'spam' }]);
  expect(screen.queryByText('Buy watches here')).toBeNull();
});

test('the author is told that their comment is hidden', async () => {
  await renderPlace({ ownReview: { ...OWN_REVIEW, isHidden: true } });

  expect(screen.getByText(/A moderator has hidden your comment/)).toBeOnTheScreen();
});
