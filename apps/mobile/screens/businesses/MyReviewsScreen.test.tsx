import { reviewsApi } from '@dos/core/api/businesses/reviews';
import { fireEvent, screen } from '@testing-library/react-native';
import { Alert } from 'react-native';
import { review } from '@/test/busy-account';
import { pageOf } from '@/test/neighbours';
import { renderScreen, server, signIn } from '@/test/phone';
import { MyReviewsScreen } from './MyReviewsScreen';

async function openWith(changes) {
  await signIn();
  server.on(
    reviewsApi.mine,
    pageOf({ ...review, businessName: 'Suds', isListed: true, ...changes }),
  );
  renderScreen(MyReviewsScreen);
  await screen.findByText('Suds');
}

it('deletes a review of a listing that a block hides, after asking', async () => {
  jest.spyOn(Alert, 'alert').mockImplementation((_title, _hint, [, sure]) => sure.onPress());
  await openWith({ isListed: false });
  expect(screen.queryByText('Open listing')).toBeNull();

  server.on(reviewsApi.remove);
  server.on(reviewsApi.mine, pageOf());
  fireEvent.press(screen.getByRole('button', { name: 'Delete review of Suds' }));
  await screen.findByText('You have written no reviews');
  expect(server.requestsTo(reviewsApi.remove)).toMatchObject([{ path: `/reviews/${review.id}` }]);
});

it.each([true, false])('marks a reply only if it is outdated (%s)', async (isReplyOutdated) => {
  await openWith({ reply: 'Thank you', isReplyOutdated });
  expect(screen.queryByText('Written before the review was edited') !== null).toBe(isReplyOutdated);
});
