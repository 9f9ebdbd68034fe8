import { fireEvent, screen } from '@testing-library/react-native';

import type { FleetUser } from '@/services/usersApi';
import {
  fillField,
  getRequests,
  pressButton,
  renderApp,
  selectOption,
  stubApi,
  stubPending,
  stubRefusal,
} from '@/testing';
import { buildCard } from '@/testing/cards';
import { buildFleetUser } from '@/testing/fleets';

jest.useFakeTimers();

const MANAGER = buildFleetUser({
  id: 'manager-1',
  name: 'Pat Morgan',
  email: 'pat@example.com',
  role: 'manager',
});
const DRIVER = buildFleetUser();

const stubUsers = (...items: FleetUser[]) => stubApi('get', '/users', { items, nextCursor: null });

beforeEach(() => {
  const items = [buildCard({ id: 'card-9', last4: '9090', status: 'active', driver: null })];
  stubApi('get', '/cards', { items, nextCursor: null });
});

describe('list', () => {
  it("shows each user's role, card and status", async () => {
    stubUsers(MANAGER, buildFleetUser({ status: 'invited', cardId: 'card-1', cardLast4: '4821' }));
    await renderApp({ path: 'users' });
    expect(await screen.findByRole('button', { name: /Lee Tran/ })).toHaveTextContent(
      /Driver.*4821.*Invited/,
    );
  });

  it.each(['=SUM(A1)', '<b>Lee</b>'])('shows the name %s as text', async (name) => {
    stubUsers(MANAGER, buildFleetUser({ name }));
    await renderApp({ path: 'users' });
    expect(await screen.findByText(name)).toBeVisible();
  });

  it('shows the empty state to the only user', async () => {
    stubUsers(MANAGER);
    await renderApp({ path: 'users' });
    expect(await screen.findByText('No users besides you')).toBeVisible();
  });

  it('shows a skeleton while loading', async () => {
    stubPending('get', '/users');
    await renderApp({ path: 'users' });
    expect(await screen.findByLabelText('Loading')).toBeVisible();
  });

  it('searches on the server', async () => {
    stubApi('get', '/users', ({ query }) => ({
      items: query.search === 'zed' ? [] : [MANAGER, DRIVER],
      nextCursor: null,
    }));
    await renderApp({ path: 'users' });
    await fillField('Search users', ' zed ');
    expect(await screen.findByText('No matching users')).toBeVisible();
  });

  it('loads the next page at the end of the list', async () => {
    stubApi('get', '/users', ({ query }) =>
      query.cursor ? { items: [DRIVER], nextCursor: null } : { items: [MANAGER], nextCursor: 'c1' },
    );
    await renderApp({ path: 'users' });
    fireEvent(await screen.findByText('Pat Morgan (you)'), 'endReached');
    expect(await screen.findByText('Lee Tran')).toBeVisible();
  });
});

describe('add', () => {
  async function fillNewUser() {
    stubUsers(MANAGER);
    await renderApp({ path: 'users' });
    await pressButton('Add user');
    await fillField('Name', ' Lee Tran ');
    await fillField('Email', 'lee@example.com');
  }

  it('invites a user with a card, who then appears in the list', async () => {
    await fillNewUser();
    await screen.findByText('Only cards that nobody else holds are listed.');
    selectOption('Assigned card', /9090/);
    stubApi('post', '/users', DRIVER);
    stubUsers(MANAGER, DRIVER);
    await pressButton('Send invite');
    expect(await screen.findByRole('button', { name: /Lee Tran/ })).toBeVisible();
    expect(getRequests('post', '/users')[0]?.body).toEqual({
      name: 'Lee Tran',
      email: 'lee@example.com',
      role: 'driver',
      cardId: 'card-9',
      active: true,
    });
  });

  it('adds an inactive user without promising an invite', async () => {
    await fillNewUser();
    stubApi('post', '/users', { ...DRIVER, active: false });
    fireEvent.press(screen.getByRole('switch', { name: 'Active' }));
    await pressButton('Add without invite');
    expect(await screen.findByText('Lee Tran added')).toBeVisible();
    expect(getRequests('post', '/users')[0]?.body).toMatchObject({ active: false });
  });

  it("shows the server's field message and keeps what was typed", async () => {
    const fields = { email: 'That email is in use.' };
    stubRefusal('post', '/users', { status: 422, reason: 'Check the form.', fields });
    await fillNewUser();
    await pressButton('Send invite');
    expect(await screen.findByText(fields.email)).toBeVisible();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue(' Lee Tran ');
  });
});

describe('edit', () => {
  async function renderEditor(user: FleetUser) {
    stubApi('get', '/users/{user_id}', user);
    stubApi('put', '/users/{user_id}', user);
    await renderApp({ route: { name: 'EditUser', params: { userId: user.id } } });
    await screen.findByLabelText('Name');
  }

  async function saveAsInactive() {
    fireEvent.press(screen.getByRole('switch', { name: 'Active' }));
    await pressButton('Save changes');
  }

  it('deactivates a user after confirmation', async () => {
    await renderEditor(DRIVER);
    await saveAsInactive();
    await pressButton('Deactivate');
    await screen.findByText('Changes saved');
    expect(getRequests('put', '/users/{user_id}')[0]?.body).toMatchObject({ active: false });
  });

  it('sends nothing when the confirmation is cancelled', async () => {
    await renderEditor(DRIVER);
    await saveAsInactive();
    await pressButton('Cancel');
    expect(getRequests('put', '/users/{user_id}')).toHaveLength(0);
  });

  it('shows the last-manager refusal beside the toggle', async () => {
    await renderEditor(MANAGER);
    const reason = 'Your fleet needs an active manager.';
    stubRefusal('put', '/users/{user_id}', { status: 409, reason, fields: { active: reason } });
    await saveAsInactive();
    await pressButton('Deactivate');
    expect(await screen.findByText(reason)).toBeVisible();
  });

  it('warns that a new email signs the user out', async () => {
    await renderEditor(DRIVER);
    await fillField('Email', 'tran@example.com');
    await pressButton('Save changes');
    expect(await screen.findByText(/a new invite will go to tran@example.com/)).toBeVisible();
  });

  it('warns managers who demote themselves', async () => {
    await renderEditor(MANAGER);
    selectOption('Role', 'Driver');
    await pressButton('Save changes');
    expect(await screen.findByText('Become a driver?')).toBeVisible();
  });

  it('unassigns a card', async () => {
    await renderEditor(buildFleetUser({ cardId: 'card-1', cardLast4: '4821' }));
    selectOption('Assigned card', 'No card');
    await pressButton('Save changes');
    await screen.findByText('Changes saved');
    expect(getRequests('put', '/users/{user_id}')[0]?.body).toMatchObject({ cardId: null });
  });

  it('resends a pending invite', async () => {
    stubApi('post', '/users/{user_id}/invite', undefined);
    await renderEditor(buildFleetUser({ status: 'invited' }));
    await pressButton('Resend invite');
    expect(await screen.findByText('Invite sent to lee@example.com')).toBeOnTheScreen();
  });
});
