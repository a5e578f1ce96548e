import { z } from 'zod';
import { user } from './auth.ts';
import { defineCall } from './call.ts';
import { byId, done, email, id, instant, line, nothing, pageOf } from './fields.ts';

export const OFFICE_ROLES = ['staff', 'manager'] as const;
export const INVITED_ROLES = [...OFFICE_ROLES, 'partner', 'support', 'admin'] as const;
export type InvitedRole = (typeof INVITED_ROLES)[number];

export const invitation = z.object({
  id,
  email: z.string(),
  role: z.enum(INVITED_ROLES),
  /** The office or store. Null for support and admin. */
  placeName: z.string().nullable(),
  inviterName: z.string(),
  status: z.enum(['pending', 'accepted', 'withdrawn', 'declined', 'expired']),
  expiresAt: instant,
});
export type Invitation = z.infer<typeof invitation>;

const sentInvitation = invitation.extend({
  /** Why its email has not arrived. */
  deliveryProblem: z.string().nullable(),
});
export type SentInvitation = z.infer<typeof sentInvitation>;

const byToken = z.object({ token: id });

export const createInvitation = defineCall({
  method: 'POST',
  path: '/invitations',
  summary: 'Invite someone to your office or, as an admin, to a store or the operator’s team',
  access: ['manager', 'admin'],
  input: z
    .object({ email, role: z.enum(INVITED_ROLES), storeId: id.optional() })
    .refine(({ role, storeId }) => role !== 'partner' || storeId, {
      path: ['storeId'],
      error: 'validation:required',
    }),
  output: invitation,
});

export const listInvitations = defineCall({
  method: 'GET',
  path: '/invitations',
  summary: 'Unanswered invitations to your office, a store or the operator’s team',
  access: ['manager', 'admin'],
  input: z.object({
    to: z.enum(['office', 'store', 'team']).default('office'),
    storeId: id.optional(),
  }),
  output: pageOf(sentInvitation),
});

export const withdrawInvitation = defineCall({
  method: 'DELETE',
  path: '/invitations/:id',
  summary: 'Withdraw an unanswered invitation',
  access: ['manager', 'admin'],
  input: byId,
  output: done,
});

export const readInvitation = defineCall({
  method: 'GET',
  path: '/invitation-links/:token',
  summary: 'What an emailed invitation link offers',
  access: 'public',
  input: byToken,
  output: invitation,
});

export const listMyInvitations = defineCall({
  method: 'GET',
  path: '/me/invitations',
  summary: 'Invitations that wait for your answer',
  access: 'account',
  input: nothing,
  output: pageOf(invitation),
});

export const acceptInvitation = defineCall({
  method: 'POST',
  path: '/me/invitations/:id/accept',
  summary: 'Accept an invitation that was sent to your address',
  access: 'account',
  input: byId.extend({ name: line(80).optional() }),
  output: user,
});

export const declineInvitation = defineCall({
  method: 'POST',
  path: '/me/invitations/:id/decline',
  summary: 'Decline an invitation that was sent to your address',
  access: 'account',
  input: byId,
  output: done,
});
