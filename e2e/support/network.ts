import type { Page, Route } from '@playwright/test';

/** An exact API pathname, or a pattern for it. */
type PathMatcher = string | RegExp;

interface RouteOptions {
  /** Matches every method when omitted. */
  method?: string;
}

interface ResponseOptions extends RouteOptions {
  status?: number;
}

/** Forces the loading, error, refused and offline states of a page. */
export class Network {
  constructor(
    private readonly page: Page,
    private readonly apiUrl: string,
  ) {}

  setOffline(isOffline: boolean): Promise<void> {
    return this.page.context().setOffline(isOffline);
  }

  /** Leaves matching requests unanswered. */
  stall(path: PathMatcher, options: RouteOptions = {}): Promise<void> {
    return this.intercept(path, options, () => Promise.resolve());
  }

  fail(path: PathMatcher, options: RouteOptions = {}): Promise<void> {
    const body = { code: 'internal_server_error', reason: 'Something went wrong on our side.' };
    return this.respond(path, body, { ...options, status: 500 });
  }

  refuse(path: PathMatcher, reason: string, options: ResponseOptions = {}): Promise<void> {
    return this.respond(path, { code: 'refused', reason }, { status: 403, ...options });
  }

  respond(path: PathMatcher, json: unknown, options: ResponseOptions = {}): Promise<void> {
    return this.intercept(path, options, (route) =>
      route.fulfill({ json, status: options.status }),
    );
  }

  /** Sends later requests to the API again. */
  async restore(): Promise<void> {
    await this.page.unrouteAll({ behavior: 'ignoreErrors' });
    await this.setOffline(false);
  }

  private async intercept(
    path: PathMatcher,
    { method }: RouteOptions,
    handleRoute: (route: Route) => Promise<void>,
  ): Promise<void> {
    const isMatch = ({ origin, pathname }: URL) =>
      origin === this.apiUrl &&
      (typeof path === 'string' ? path === pathname : path.test(pathname));
    await this.page.route(isMatch, (route) =>
      !method || route.request().method() === method ? handleRoute(route) : route.fallback(),
    );
  }
}
