import { type APIRequestContext, expect } from '@playwright/test';

interface Mail {
  subject: string;
  text: string;
  html: string;
  links: string[];
}

interface Push {
  title: string;
  body: string;
  data: Record<string, unknown>;
}

/** Reads what the server sent to the fake gateway. */
export class Gateway {
  constructor(readonly request: APIRequestContext) {}

  /** Resolves with the newest mail to `email` whose subject matches. */
  waitForMail(email: string, subject = /./): Promise<Mail> {
    return this.waitForMessage<Mail>('/mail/messages', email, (mail) => subject.test(mail.subject));
  }

  /** Resolves with the newest push to `token` whose title matches. */
  waitForPush(token: string, title = /./): Promise<Push> {
    return this.waitForMessage<Push>('/push/messages', token, (push) => title.test(push.title));
  }

  private async waitForMessage<Message>(
    path: string,
    to: string,
    isMatch: (message: Message) => boolean,
  ): Promise<Message> {
    let match: Message | undefined;
    const findMatch = async () => {
      const messages: Message[] = await (await this.request.get(path, { params: { to } })).json();
      match = messages.find(isMatch);
      return match;
    };
    await expect.poll(findMatch, { message: `a matching item in ${path}?to=${to}` }).toBeDefined();
    return match as Message;
  }
}
