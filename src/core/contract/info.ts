import { z } from 'zod';

import { tunnelSchema } from '../tunnels/tunnel';
import { bilingualSchema } from './bilingual';
import { allowNull, createTextSchema, instantSchema } from './fields';
import { TAXI_TYPES } from './vehicle';

/** The kinds that have a card in the hub. */
export const CARD_KINDS = [
  'traffic',
  'flight',
  'toilet',
  'stand',
  'tunnel',
  'lpg',
  'border',
  'event',
  'fleet',
] as const;
export const INFO_KINDS = [...CARD_KINDS, 'holiday'] as const;

export const FLIGHT_STATUSES = [
  'scheduled',
  'estimated',
  'delayed',
  'landed',
  'atGate',
  'cancelled',
  'unknown',
] as const;
const QUEUE_LEVELS = ['normal', 'busy', 'veryBusy', 'maintenance', 'closed', 'unknown'] as const;
/** `notice` is planned work or public transport news. `GET /info` never serves `cleared`. */
export const TRAFFIC_STATUSES = ['incident', 'notice', 'cleared'] as const;

const labelSchema = createTextSchema(200);
const clockTimeSchema = z.string().regex(/^(([01]\d|2[0-3]):[0-5]\d|24:00)$/);

/** Hong Kong times. `to` at or before `from` falls on the next day; all day is 00:00 to 24:00. */
const openingPeriodSchema = z.object({
  from: clockTimeSchema,
  to: clockTimeSchema,
  /** The days on which the period starts, 0 for Monday to 6 for Sunday. Null is every day. */
  weekdays: allowNull(z.array(z.int().min(0).max(6))),
});

/** Null is unknown, and an empty list is never open. */
const hoursSchema = allowNull(z.array(openingPeriodSchema));

const baseSchema = z.object({
  /** Unique within a kind, and stable from one import to the next. */
  id: labelSchema.min(1),
  title: bilingualSchema,
  body: bilingualSchema.default({}),
  district: allowNull(bilingualSchema),
  lat: allowNull(z.number()),
  lng: allowNull(z.number()),
  value: allowNull(labelSchema),
  validFrom: allowNull(instantSchema),
  validTo: allowNull(instantSchema),
  /** When the import that brought this version of the list was read. */
  fetchedAt: instantSchema,
});

/** `title` is the road or subject, `body` the message, `validFrom` its time where the feed has one. */
const trafficSchema = baseSchema.extend({
  kind: z.literal('traffic'),
  status: z.enum(TRAFFIC_STATUSES).default('incident'),
  closure: allowNull(z.enum(['full', 'partial'])),
  /** On a tunnel, bridge or trunk road. */
  isMajorRoad: z.boolean().default(false),
});

/** `title` is the origin city, or its code where the city is not known. */
const flightSchema = baseSchema.extend({
  kind: z.literal('flight'),
  /** As `normalizeFlightNumber` gives them, the operator's first. */
  flightNos: z.array(labelSchema).min(1),
  scheduledAt: instantSchema,
  /** The latest time known, estimated or actual. */
  estimatedAt: allowNull(instantSchema),
  status: z.enum(FLIGHT_STATUSES).default('scheduled'),
  originCodes: z.array(labelSchema).default([]),
  hall: allowNull(labelSchema),
  belt: allowNull(labelSchema),
});

/** `body` is the address. */
const toiletSchema = baseSchema.extend({
  kind: z.literal('toilet'),
  hours: hoursSchema,
  /** Out of service from `from` until `to`, whatever `hours` says. A null end is unbounded. */
  closure: allowNull(z.object({ from: allowNull(instantSchema), to: allowNull(instantSchema) })),
  remarks: allowNull(bilingualSchema),
});

/** `body` is the publisher's own wording of the type and hours. */
const standSchema = baseSchema.extend({
  kind: z.literal('stand'),
  /** Empty is unknown. */
  taxiTypes: z.array(z.enum(TAXI_TYPES)).default([]),
  isCrossHarbour: z.boolean().default(false),
  hours: hoursSchema,
});

const tollSchema = baseSchema.extend({
  kind: z.literal('tunnel'),
  type: z.literal('toll'),
  definition: tunnelSchema,
});

/** `title` is the destination or route. */
const journeySchema = baseSchema.extend({
  kind: z.literal('tunnel'),
  type: z.literal('journey'),
  originCode: labelSchema,
  origin: bilingualSchema,
  /** `CH`, `EH` and `WH` are the three harbour crossings. */
  destinationCode: labelSchema,
  /** The `definition.id` of the tunnel that the route takes. */
  tunnelId: allowNull(labelSchema),
  /** `minutes` is a number only where the status is `timed`. */
  status: z.enum(['timed', 'congested', 'closed', 'unavailable', 'unknown']),
  minutes: allowNull(z.int().min(0)),
  flow: allowNull(z.enum(['heavy', 'slow', 'smooth'])),
  capturedAt: instantSchema,
});

const lpgSchema = baseSchema.extend({
  kind: z.literal('lpg'),
  /** For one litre. */
  priceHkd: z.number().positive().max(100),
  /** The month that the price is for, as `YYYY-MM`. */
  priceMonth: allowNull(z.string().regex(/^\d{4}-(0[1-9]|1[0-2])$/)),
  brand: allowNull(labelSchema),
});

const crossingSchema = baseSchema.extend({
  kind: z.literal('border'),
  type: z.literal('crossing'),
  code: allowNull(labelSchema),
  hours: hoursSchema,
  /** The taxis that may go there. Null is unknown, and an empty list is none. */
  taxiTypes: allowNull(z.array(z.enum(TAXI_TYPES))),
});

/** Belongs to the crossing with the same `code`. Without one it shows alone, under its `title`. */
const queueSchema = baseSchema.extend({
  kind: z.literal('border'),
  type: z.literal('queue'),
  code: labelSchema,
  arrival: z.enum(QUEUE_LEVELS),
  departure: z.enum(QUEUE_LEVELS),
});

/** `body` is the publisher's own wording of the dates and times. */
const eventSchema = baseSchema.extend({
  kind: z.literal('event'),
  venue: bilingualSchema.default({}),
  /** The approximate capacity of a big venue. Null for every other venue. */
  venueSeats: allowNull(z.int().positive()),
  /** In time order. `date` is a Hong Kong date; the times are null where they are not known. */
  occurrences: z
    .array(
      z.object({
        date: z.iso.date(),
        startAt: allowNull(instantSchema),
        endAt: allowNull(instantSchema),
      }),
    )
    .default([]),
});

const fleetSchema = baseSchema.extend({
  kind: z.literal('fleet'),
  operator: allowNull(labelSchema),
  fleetType: allowNull(z.enum(['urban', 'mixed'])),
  plannedTaxiCount: allowNull(z.int().min(0)),
  phone: allowNull(labelSchema),
});

const holidaySchema = baseSchema.extend({ kind: z.literal('holiday'), date: z.iso.date() });

export const infoItemSchema = z.discriminatedUnion('kind', [
  trafficSchema,
  flightSchema,
  toiletSchema,
  standSchema,
  z.discriminatedUnion('type', [tollSchema, journeySchema]),
  lpgSchema,
  z.discriminatedUnion('type', [crossingSchema, queueSchema]),
  eventSchema,
  fleetSchema,
  holidaySchema,
]);

const creditSchema = z.object({
  name: bilingualSchema,
  /** The date of a reference file's facts. */
  asOf: allowNull(z.iso.date()),
});

/** The answer to `GET /info?kind=&since=`, where `since` is the `updatedAt` that the phone holds. */
export const infoReplySchema = z.object({
  kind: z.enum(INFO_KINDS),
  /** The version of the list. Null until the first import. */
  updatedAt: allowNull(instantSchema),
  /** When the source was last read, which is the "updated" time on screen. */
  fetchedAt: allowNull(instantSchema),
  /** A feed behind this kind has gone quiet. */
  isQuiet: z.boolean(),
  /** The whole list. Absent, as `credits` is, when `since` equals `updatedAt`. */
  items: z.array(infoItemSchema).optional(),
  credits: z.array(creditSchema).optional(),
});

export type InfoItem = z.output<typeof infoItemSchema>;
export type InfoKind = InfoItem['kind'];
export type CardKind = (typeof CARD_KINDS)[number];
export type InfoItemOf<Kind extends InfoKind> = Extract<InfoItem, { kind: Kind }>;
export type InfoReply = z.output<typeof infoReplySchema>;
export type InfoCredit = z.output<typeof creditSchema>;
export type OpeningPeriod = z.output<typeof openingPeriodSchema>;
export type FlightStatus = (typeof FLIGHT_STATUSES)[number];
export type QueueLevel = (typeof QUEUE_LEVELS)[number];
