export { getRequests, stubApi, stubFailure, stubPending, stubRefusal } from './apiStubs';
export { mockBackButton } from './backButton';
export { fillField, pressButton } from './events';
export { renderApp, renderWithProviders } from './render';
export { selectOption } from './select';
export { buildUser } from './users';
