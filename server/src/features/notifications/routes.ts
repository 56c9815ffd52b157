import { z } from 'zod';
import { defineOperation, type Operation } from '../../http/operation';
import { pushMessageSchema } from './schemas';

export const notificationOperations: Operation[] = [
  defineOperation({
    id: 'registerPushToken',
    summary: "Store the push token of this session's device",
    method: 'put',
    path: '/push-token',
    access: 'company.read',
    body: z.strictObject({ token: z.string().regex(/^[!-~]{1,4096}$/) }),
    async handle({ services, session, actor, body }) {
      const columns = { companyId: actor.companyId, memberId: actor.memberId, token: body.token };
      await services.database
        .insertInto('pushTokens')
        .values({ sessionId: session.id, ...columns })
        .onConflict(conflict => conflict.column('sessionId').doUpdateSet(columns))
        .execute();
    },
  }),
  defineOperation({
    id: 'takeNotifications',
    summary: "Return and delete the unread messages of this session's device, oldest first",
    method: 'post',
    path: '/notifications/take',
    access: 'company.read',
    response: z.array(pushMessageSchema),
    async handle({ services, session, actor }) {
      const rows = await services.database
        .deleteFrom('notifications')
        .where('sessionId', '=', session.id)
        .where('companyId', '=', actor.companyId)
        .returning(['id', 'message'])
        .execute();
      return rows
        .sort((first, second) => first.id - second.id)
        .map(row => pushMessageSchema.parse(row.message));
    },
  }),
];
