export { getRequests, stubApi, stubFailure, stubPending, stubRefusal } from './apiStubs';
export { renderApp, renderWithProviders } from './render';
export { selectOption } from './select';
export { buildUser } from './users';
