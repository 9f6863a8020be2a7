import type { PushGateway } from '../../src/services/pushGateway';

export class FakePushGateway implements PushGateway {
  readonly deviceTokens = new Set<string>();
  readonly sent: { userIds: string[]; title: string; body: string }[] = [];

  readonly registerDevice = (token: string): Promise<void> => {
    this.deviceTokens.add(token);
    return Promise.resolve();
  };

  readonly send = (userIds: string[], title: string, body: string): Promise<void> => {
    this.sent.push({ userIds, title, body });
    return Promise.resolve();
  };
}
