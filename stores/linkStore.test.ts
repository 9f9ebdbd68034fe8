import { openPath, useLinkStore } from './linkStore';

it.each([
  ['cards/7', { name: 'CardDetail', params: { cardId: '7' } }],
  ['/invoices/', { name: 'Invoices' }],
  ['sign-in-link?token=a-b_c', { name: 'SignInLink', params: { token: 'a-b_c' } }],
])('queues the route of %s', (path, expected) => {
  openPath(path);
  expect(useLinkStore.getState().pendingRoutes).toEqual([expected]);
});

it.each(['', '/', 'unknown', 'cards/7/8', 'cards/%E0%A4%A'])('ignores %j', (path) => {
  openPath(path);
  expect(useLinkStore.getState().pendingRoutes).toEqual([]);
});
