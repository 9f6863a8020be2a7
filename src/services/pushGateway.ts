import { collectNotifications, type NotificationRead, registerDevice } from './generated';

export interface PushGateway {
  registerDevice: (token: string) => Promise<void>;
  /** Only the server sends. A phone has no way to address other members. */
  send: (userIds: string[], title: string, body: string) => Promise<void>;
}

/** The phone's side of the gateway, whose real implementation sits behind the server. */
export interface PushClient extends Pick<PushGateway, 'registerDevice'> {
  /** Resolves to the notifications that this device has not been given before. */
  collectNotifications: (token: string) => Promise<NotificationRead[]>;
}

export const pushClient: PushClient = {
  registerDevice: async token => void (await registerDevice({ body: { token } })),
  collectNotifications: async token => (await collectNotifications({ body: { token } })).data.items,
};
