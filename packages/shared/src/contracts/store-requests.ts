import { z } from 'zod';
import { defineCall } from './call.ts';
import {
  id,
  instant,
  latitude,
  line,
  longitude,
  nothing,
  pageOf,
  paging,
  paragraph,
  queryFlag,
} from './fields.ts';

export const REQUEST_STATUSES = ['open', 'planned', 'opened', 'declined'] as const;
export type RequestStatus = (typeof REQUEST_STATUSES)[number];

export const storeRequest = z.object({
  id,
  userId: id,
  address: z.string(),
  lat: z.number(),
  lng: z.number(),
  /** Key collections a month. */
  expectedVolume: z.number(),
  status: z.enum(REQUEST_STATUSES),
  /** What the operator said with the latest step. */
  note: z.string(),
  storeId: id.nullable(),
  createdAt: instant,
});
export type StoreRequest = z.infer<typeof storeRequest>;

export const requestStore = defineCall({
  method: 'POST',
  path: '/store-requests',
  summary: 'Ask for a store near an address',
  access: 'account',
  input: z.object({
    address: line(300),
    lat: latitude.optional(),
    lng: longitude.optional(),
    expectedVolume: z.number().int().min(1).max(100_000),
  }),
  output: storeRequest,
});

export const listMyStoreRequests = defineCall({
  method: 'GET',
  path: '/store-requests',
  summary: 'Your requests, newest first',
  access: 'account',
  input: nothing,
  output: pageOf(storeRequest),
});

export const requestArea = z.object({
  area: z.string(),
  country: z.string().nullable(),
  expectedVolume: z.number(),
  requests: z.array(storeRequest.extend({ email: z.string() })),
});
export type RequestArea = z.infer<typeof requestArea>;

export const listRequestAreas = defineCall({
  method: 'GET',
  path: '/admin/store-requests',
  summary: 'Requests grouped by town, the greatest demand first',
  access: ['admin'],
  input: z.object({
    /** Opened and declined requests, in place of waiting ones. */
    answered: queryFlag.default(false),
    limit: paging.limit.default(100),
  }),
  output: pageOf(requestArea),
});

export const answerStoreRequests = defineCall({
  method: 'POST',
  path: '/admin/store-requests/answer',
  summary: 'Move requests on to planned, opened or declined, and tell their makers',
  access: ['admin'],
  input: z
    .object({
      ids: z.array(id).min(1).max(500),
      status: z.enum(REQUEST_STATUSES).exclude(['open']),
      storeId: id.optional(),
      note: paragraph(500).optional(),
    })
    .refine(({ status, storeId }) => status !== 'opened' || storeId, {
      path: ['storeId'],
      error: 'validation:required',
    }),
  output: pageOf(storeRequest),
});
