import { secondStepMethods } from '@domain/auth/credentials';
import { roles } from '@domain/permissions';
import { maxLengths } from '@domain/validation';
import { z } from 'zod';
import { textSchema } from '../../http/schemas';

export const emailSchema = textSchema.toLowerCase();
export const challengeTokenSchema = z.string().max(100);
export const codeSchema = z.string().trim().max(100);

export const invitationSchema = z
  .object({ companyName: z.string(), role: z.enum(roles) })
  .meta({ id: 'Invitation' });

export const secondStepChoiceSchema = z.strictObject({
  method: z.enum(secondStepMethods),
  phone: textSchema.max(maxLengths.phone).optional(),
});

export const accountSchema = z
  .object({
    userId: z.string(),
    name: z.string(),
    email: z.string(),
    membership: z
      .object({ companyId: z.string(), memberId: z.string(), role: z.enum(roles) })
      .nullable(),
    /** A pending invite to the address of a user who has no company. */
    invitation: invitationSchema.optional(),
  })
  .meta({ id: 'Account' });

export const challengeSchema = z
  .object({
    challengeToken: z.string(),
    method: z
      .enum(secondStepMethods)
      .nullable()
      .meta({ description: 'Null until the user has chosen a second step' }),
    availableMethods: z.array(z.enum(secondStepMethods)),
    phoneLastDigits: z.string().nullable(),
    authenticatorSetup: z.object({ secret: z.string(), uri: z.string() }).nullable(),
    needsResetCode: z.boolean().optional().meta({
      description: "True after an owner's reset: choosing a second step needs `resetCode`",
    }),
  })
  .meta({ id: 'SignInChallenge' });

export type Account = z.infer<typeof accountSchema>;
export type Invitation = z.infer<typeof invitationSchema>;
export type SecondStepChoice = z.infer<typeof secondStepChoiceSchema>;
export type Challenge = z.infer<typeof challengeSchema>;
