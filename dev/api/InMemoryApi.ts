import { Buffer } from 'buffer';

import type {
  AuditEventRead,
  CatalogueItem,
  CurrentMemberRead,
  InviteCreate,
  Role,
  SlipRead,
  TokenPair,
  TransferRead,
} from '../../src/services/generated';
import { registerAuditRoutes } from './auditRoutes';
import { type ApiRequest, InMemoryRouter, Refusal } from './InMemoryRouter';
import { InMemorySockets } from './InMemorySockets';
import { buildInvite, buildMember, buildPage } from './records';
import { registerSlipRoutes } from './slipRoutes';
import { StockCounter } from './StockCounter';
import { registerTransferRoutes } from './transferRoutes';

interface InMemoryApiOptions {
  role?: Role;
  items?: CatalogueItem[];
}

/** A small stand-in for the server, for screen tests. A test adds any other route with `handle`. */
export class InMemoryApi extends InMemoryRouter {
  member: CurrentMemberRead;
  readonly stock: StockCounter;
  readonly slips = new Map<string, SlipRead>();
  readonly transfers: TransferRead[] = [];
  readonly auditEvents: AuditEventRead[] = [];
  readonly sockets = new InMemorySockets();
  private accessToken: string | null = null;

  constructor({ role = 'owner', items = [] }: InMemoryApiOptions = {}) {
    super();
    this.member = buildMember(role);
    this.stock = new StockCounter(items);

    for (const action of ['signup', 'login', 'refresh']) {
      this.handle(`POST /auth/${action}`, () => this.issueTokens());
    }
    this.handle('POST /auth/logout', () => null);
    this.handle('POST /auth/invite', ({ body }) => buildInvite(body as InviteCreate));
    this.handle('GET /health', () => ({ status: 'ok' }));
    this.handle('GET /members', () => buildPage([this.member]));
    this.handle('GET /members/me', () => this.member);
    this.handle('GET /tax-rates', () => buildPage([]));
    this.handle('GET /catalogue/changes', () => this.stock.listChanges());
    registerSlipRoutes(this);
    registerTransferRoutes(this);
    registerAuditRoutes(this);
  }

  expireAccessToken(): void {
    this.accessToken = null;
  }

  protected override authorizeRequest({ route, headers }: ApiRequest): void {
    const isPublic =
      (route.includes('/auth/') && route !== 'POST /auth/invite') || route === 'GET /health';
    if (!isPublic && headers.Authorization !== `Bearer ${this.accessToken}`) {
      throw new Refusal(401, 'not_authenticated');
    }
  }

  private issueTokens(): TokenPair {
    const { id, role, branchIds } = this.member;
    const claims = Buffer.from(JSON.stringify({ sub: id, role, branchIds })).toString('base64');
    this.accessToken = `header.${claims}.${this.requests.length}`;
    return { accessToken: this.accessToken, refreshToken: `refresh-${this.requests.length}` };
  }
}
