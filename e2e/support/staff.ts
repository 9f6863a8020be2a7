import { ApiClient } from './ApiClient';
import { generateEmail, PASSWORD } from './Shop';

const DISPLAY_NAMES = { owner: 'Zara', manager: 'Imran', cashier: 'Hina', salesperson: 'Bilal' };

/** Invites a member and accepts the invite. `phone.signIn` takes the result. */
export async function addMember(shop, role, options = {}) {
  const { displayName = DISPLAY_NAMES[role], branchIds = [shop.branchId], pin } = options;
  const { request } = shop.api;
  const email = generateEmail();
  const { inviteCode } = await shop.api.post('/auth/invite', { email, role, branchIds });
  const tokens = await new ApiClient(request).post('/auth/accept-invite', {
    inviteCode,
    displayName,
    password: PASSWORD,
  });
  const api = new ApiClient(request, tokens);
  if (pin) await api.put('/members/me/pin', { pin, password: PASSWORD });
  return { ...(await api.get('/members/me')), api };
}
