import { fireEvent, screen } from '@testing-library/react-native';

import {
  buildUser,
  fillField,
  getRequests,
  mockBackButton,
  pressButton,
  renderApp,
  stubApi,
  stubFailure,
  stubRefusal,
} from '@/testing';

jest.useFakeTimers();

async function signIn(email = 'pat@example.com') {
  await fillField('Email', email);
  await fillField('Password', ' a long password ');
  await pressButton('Sign in');
}

function stubSignIn(user = buildUser()) {
  stubApi('post', '/auth/login', { token: 'new-token', user });
  stubApi('get', '/me', user);
}

describe('password sign-in', () => {
  it('trims the email and sends the password as typed', async () => {
    stubSignIn();
    await renderApp({ role: null });
    await signIn(' Pat@Example.com ');
    await screen.findByRole('tab', { name: 'Account' });
    expect(getRequests('post', '/auth/login')[0]?.body).toEqual({
      email: 'Pat@Example.com',
      password: ' a long password ',
    });
  });

  it('shows a message beside each empty field and sends nothing', async () => {
    await renderApp({ role: null });
    await pressButton('Sign in');
    expect(await screen.findByText('Enter an email address.')).toBeVisible();
    expect(screen.getByText('Enter your password, or use a sign-in link.')).toBeVisible();
    expect(getRequests('post', '/auth/login')).toHaveLength(0);
  });

  it("shows the server's reason and keeps the typed email", async () => {
    stubRefusal('post', '/auth/login', { status: 401, reason: "That doesn't match." });
    await renderApp({ role: null });
    await signIn();
    expect(await screen.findByText("That doesn't match.")).toBeVisible();
    expect(screen.getByLabelText('Email')).toHaveDisplayValue('pat@example.com');
  });

  it('offers a retry after a timeout', async () => {
    stubFailure('post', '/auth/login', 'timeout');
    await renderApp({ role: null });
    await signIn();
    const retryButton = await screen.findByRole('button', { name: 'Retry' });
    stubSignIn();
    fireEvent.press(retryButton);
    expect(await screen.findByRole('tab', { name: 'Account' })).toBeVisible();
  });

  it('shows a network failure inline, not in a toast', async () => {
    stubFailure('post', '/auth/login', 'network');
    await renderApp({ role: null });
    await signIn();
    expect(await screen.findByText("We couldn't reach Netgallon.")).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Dismiss' })).toBeNull();
  });

  it('tells a user with no fleet to ask for an invite', async () => {
    stubSignIn(buildUser({ fleet: null }));
    await renderApp({ role: null });
    await signIn();
    expect(await screen.findByText('Ask your fleet manager for an invite.')).toBeVisible();
  });

  it('opens the link that launched the app after sign-in', async () => {
    stubSignIn();
    await renderApp({ role: null, path: 'account' });
    await signIn();
    expect(await screen.findByRole('tab', { name: 'Account', selected: true })).toBeVisible();
  });
});

describe('magic link request', () => {
  it('needs only the email', async () => {
    stubApi('post', '/auth/magic', undefined);
    await renderApp({ role: null });
    await fillField('Email', 'pat@example.com');
    await pressButton('Email me a sign-in link');
    expect(await screen.findByText('Check your email')).toBeVisible();
    expect(getRequests('post', '/auth/magic')[0]?.body).toEqual({ email: 'pat@example.com' });
  });

  it('sends the link again', async () => {
    stubApi('post', '/auth/magic', undefined);
    await renderApp({ role: null });
    await fillField('Email', 'pat@example.com');
    await pressButton('Email me a sign-in link');
    await pressButton('Send it again');
    await screen.findByText('We sent a new link');
    expect(getRequests('post', '/auth/magic')[1]?.body).toEqual({ email: 'pat@example.com' });
  });

  it("returns to the form on Android's back button", async () => {
    const pressBack = mockBackButton();
    stubApi('post', '/auth/magic', undefined);
    await renderApp({ role: null });
    await fillField('Email', 'pat@example.com');
    await pressButton('Email me a sign-in link');
    await screen.findByText('Check your email');
    await pressBack();
    expect(screen.getByText('Sign in to your fleet')).toBeVisible();
  });

  it('rejects a malformed email inline', async () => {
    await renderApp({ role: null });
    await fillField('Email', 'pat@');
    await pressButton('Email me a sign-in link');
    expect(await screen.findByText(/Enter an email address like/)).toBeVisible();
  });

  it('shows a rate limit refusal', async () => {
    stubRefusal('post', '/auth/magic', { status: 429, reason: 'Too many attempts.' });
    await renderApp({ role: null });
    await fillField('Email', 'pat@example.com');
    await pressButton('Email me a sign-in link');
    expect(await screen.findByText('Too many attempts.')).toBeVisible();
  });
});
