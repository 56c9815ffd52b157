import type { Actor, Permission } from '@domain/permissions';
import type { Request } from 'express';
import type { z } from 'zod';
import type { Session } from '../features/auth/sessions';
import type { KioskSession } from '../features/kiosk/kiosks';
import type { MutationHandler } from '../records/mutationOperation';
import type { Services } from '../services';

/**
 * `signedIn` admits a user who has no company yet, `kiosk` only a kiosk, and `deactivated` only a
 * deactivated member. A permission requires an active member.
 */
export type Access = 'public' | 'signedIn' | 'kiosk' | 'deactivated' | Permission;

type Caller<A extends Access> = A extends 'public'
  ? object
  : A extends 'signedIn'
    ? { session: Session }
    : A extends 'kiosk'
      ? { kiosk: KioskSession }
      : { session: Session; actor: Actor };

export interface FileContent {
  contentType: string;
  content: Buffer;
}

/** The one declaration from which a route, its validation and its OpenAPI entry are built. */
export interface OperationDefinition<A extends Access, Params, Query, Body, Response> {
  id: string;
  summary: string;
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  /** In OpenAPI syntax, such as `/customers/{id}`. */
  path: string;
  access: A;
  params?: z.ZodObject & z.ZodType<Params>;
  query?: z.ZodObject & z.ZodType<Query>;
  body?: z.ZodType<Body>;
  /** The limit of the JSON body or of the uploaded file. The default is 100 kB. */
  maxBodyBytes?: number;
  /** Accepts a multipart body whose one part, `file`, is passed as `request.file`. */
  acceptsFile?: boolean;
  /** The success status. The default is 200, or 204 without a `response`. */
  status?: 200 | 201 | 202;
  /** The result passes through this schema, which removes undeclared fields. `file` sends a `FileContent`. */
  response?: z.ZodType<Response> | 'file';
  /** Sends the result as it is, for a large one that was selected by the fields of `response`. */
  isResponseUnchecked?: boolean;
  /** Present when the operation is also a mutation type of `POST /sync`. */
  mutation?: MutationHandler;
  handle(
    context: Caller<A> & {
      services: Services;
      request: Request;
      params: Params;
      query: Query;
      body: Body;
    },
  ): Promise<Response>;
}

export type Operation = OperationDefinition<Access, unknown, unknown, unknown, unknown>;

export function defineOperation<A extends Access, Params, Query, Body, Response>(
  definition: OperationDefinition<A, Params, Query, Body, Response>,
): Operation {
  return definition as Operation;
}

export function getSuccessStatus(operation: Operation): number {
  return operation.status ?? (operation.response ? 200 : 204);
}
