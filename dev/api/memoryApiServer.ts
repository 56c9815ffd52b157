import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { buildNewCompany } from '../../domain/company/rules';
import { DomainError, errorCatalog, toErrorBody, type ErrorCode } from '../../domain/errors';
import type { Actor, Role } from '../../domain/permissions';
import { putRecord } from '../../domain/records';
import type { ApiSchemas } from '../../services/apiClient';
import { getRecord } from '../../store/records/queries';
import type { Session } from '../../store/session/sessionStorage';
import { MemoryCompany, type PushRequest } from './memoryCompany';
import { handleRecordRoute, matchRoute, type OperationId } from './memoryRoutes';

export const memoryCredentials = { password: 'memory-password', code: '246810' };

/** `lostResponse` handles the request and then drops the connection. `slow` never answers. */
export type Fault = 'unreachable' | 'lostResponse' | 'slow' | ErrorCode;

type Handler = (request: {
  actor: Actor;
  body: never;
  params: Record<string, string>;
  query: URLSearchParams;
}) => unknown;

/** A stand-in for the API on a loopback port, with one company, for the app's tests. */
export class MemoryApiServer {
  readonly company = new MemoryCompany();
  readonly companyId = randomUUID();
  /** The operations that were requested, oldest first. */
  readonly requestLog: OperationId[] = [];
  /** Applies to every request until it is set to `null`. */
  fault: Fault | null = null;
  /** While false, a long poll is never answered, so a test decides when its phone syncs. */
  hasLiveUpdates = false;
  readonly pushTokens: string[] = [];
  openRequestCount = 0;
  url = '';

  /** A test can add or replace the handler of an operation. */
  readonly handlers: Partial<Record<OperationId, Handler>> = {
    login: ({ body }) => this.checkPassword(body),
    verify: ({ body }) => this.checkCode(body),
    logout: () => undefined,
    pullChanges: ({ actor, query }) => this.company.pull(actor, query.get('since')),
    pushMutations: ({ actor, body }) => this.company.push(actor, body as PushRequest),
    waitForChanges: ({ actor, query }) => this.waitForChanges(actor, query.get('since')),
    registerPushToken: ({ body }) => {
      this.pushTokens.push((body as { token: string }).token);
    },
    takeNotifications: () => [],
    listBrands: () => [],
    matchLockedModels: () => [],
  };

  private readonly sessions: Session[] = [];
  private readonly server = createServer((request, response) => this.respond(request, response));

  constructor() {
    const company = buildNewCompany({
      id: this.companyId,
      name: 'Test Wells',
      timeZone: 'America/Chicago',
    });
    this.company.saveChanges([putRecord('company', { ...company, hasQuoteDefaults: true })]);
  }

  async start(): Promise<void> {
    await once(this.server.listen(0, '127.0.0.1'), 'listening');
    this.url = `http://127.0.0.1:${(this.server.address() as AddressInfo).port}`;
  }

  async stop(): Promise<void> {
    this.server.close().closeAllConnections();
    await once(this.server, 'close');
  }

  addMember(role: Role, name = `Test ${role}`): Session & { actor: Actor } {
    const actor = { companyId: this.companyId, memberId: randomUUID(), role };
    const email = `${actor.memberId}@example.com`;
    this.company.saveChanges([
      putRecord('member', {
        id: actor.memberId,
        name,
        email,
        phone: '',
        role,
        active: true,
        crewId: null,
      }),
    ]);
    const session = {
      token: randomUUID(),
      account: { userId: randomUUID(), name, email, membership: actor },
    };
    this.sessions.push(session);
    return { ...session, actor };
  }

  private async waitForChanges(actor: Actor, since: string | null): Promise<object> {
    while (!this.hasLiveUpdates || this.company.pull(actor, since).cursor === since) {
      await once(this.company.events, 'commit');
    }
    return { hasChanges: true };
  }

  private checkPassword({
    email,
    password,
  }: {
    email: string;
    password: string;
  }): ApiSchemas['SignInChallenge'] {
    if (
      password !== memoryCredentials.password ||
      !this.sessions.some(({ account }) => account.email === email)
    ) {
      throw new DomainError('wrong_credentials');
    }
    return {
      challengeToken: email,
      method: 'sms',
      availableMethods: ['sms'],
      phoneLastDigits: '0142',
      authenticatorSetup: null,
    };
  }

  private checkCode({ challengeToken, code }: { challengeToken: string; code: string }): Session {
    const session = this.sessions.find(({ account }) => account.email === challengeToken);
    if (!session || code !== memoryCredentials.code) {
      throw new DomainError('wrong_code');
    }
    return session;
  }

  private findActor(request: IncomingMessage): Actor | undefined {
    const membership = this.sessions.find(
      ({ token }) => request.headers.authorization === `Bearer ${token}`,
    )?.account.membership;
    const member = membership && getRecord(this.company.tables, 'member', membership.memberId);
    return member ? { ...membership, role: member.role } : undefined;
  }

  private handle(request: IncomingMessage, bodyText: string): unknown {
    const { pathname, searchParams: query } = new URL(request.url ?? '', this.url);
    const route = matchRoute(request.method ?? '', pathname);
    this.requestLog.push(route.operationId);
    if (this.fault && this.fault in errorCatalog) {
      throw new DomainError(this.fault as ErrorCode);
    }
    const actor = this.findActor(request) as Actor;
    if (!actor && !route.isPublic) {
      throw new DomainError('unauthenticated');
    }
    const body =
      request.headers['content-type']?.includes('json') && bodyText ? JSON.parse(bodyText) : {};
    const handler = this.handlers[route.operationId];
    return handler
      ? handler({ actor, body: body as never, params: route.params, query })
      : handleRecordRoute(this.company, route, actor, body);
  }

  private async respond(request: IncomingMessage, response: ServerResponse): Promise<void> {
    this.openRequestCount += 1;
    response.once('close', () => (this.openRequestCount -= 1));
    const bodyText = await text(request).catch(() => '');
    if (this.fault === 'slow') {
      return;
    }
    let result: unknown;
    try {
      result = this.fault === 'unreachable' ? undefined : await this.handle(request, bodyText);
    } catch (error) {
      if (!(error instanceof DomainError)) {
        throw error;
      }
      response.statusCode = errorCatalog[error.code].status;
      result = toErrorBody(error);
    }
    if (this.fault === 'unreachable' || this.fault === 'lostResponse') {
      response.destroy();
    } else {
      response.setHeader('Content-Type', 'application/json').end(JSON.stringify(result));
    }
  }
}
