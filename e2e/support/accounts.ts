import accountList from '../../dev/accounts.json';

export interface Credentials {
  email: string;
  password: string;
}

interface TestUser extends Credentials {
  id: string;
  name: string;
}

export interface TestFleet {
  id: string;
  name: string;
  manager: TestUser;
  driver: TestUser;
}

function getAccount(id: string) {
  const account = accountList.find((candidate) => candidate.id === id);
  if (!account) throw new Error(`dev/accounts.json has no account with id=${id}`);
  return account;
}

/** The seeded logins. A test that changes data uses the `createFleet` fixture instead. */
export const accounts = {
  manager: getAccount('manager'),
  driver: getAccount('driver'),
  secondDriver: getAccount('secondDriver'),
  otherFleetManager: getAccount('otherFleetManager'),
  emptyFleetManager: getAccount('emptyFleetManager'),
  noFleetUser: getAccount('noFleetUser'),
  agent: getAccount('agent'),
};
