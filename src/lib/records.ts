import * as v from 'valibot';

import {
  DELAY_MS,
  LEVEL_DB,
  MIN_SESSION_CHOICES_SEC,
  OFFSET_MS,
  PACE_WPM,
  RATE_SPM,
  type Range,
} from './ranges';

const count = v.pipe(v.number(), v.integer(), v.minValue(0));
const within = ({ min, max }: Range) =>
  v.pipe(v.number(), v.integer(), v.minValue(min), v.maxValue(max));
const instant = v.pipe(
  v.string(),
  v.check((text) => !Number.isNaN(Date.parse(text))),
);

export const SessionSchema = v.object({
  id: v.string(),
  tool: v.picklist(['daf', 'paced', 'onset', 'read']),
  startedAt: instant,
  durationSec: count,
  delayMs: v.nullable(count),
  rateSpm: v.nullable(count),
  wpm: v.nullable(count),
  exerciseId: v.nullable(v.string()),
  textId: v.nullable(v.string()),
  dafWhileReading: v.boolean(),
  gentleCount: v.nullable(count),
  suddenCount: v.nullable(count),
  localDate: v.pipe(v.string(), v.isoDate()),
});

export const SettingsSchema = v.object({
  dafDelayMs: v.optional(within(DELAY_MS), 75),
  dafLevelDb: v.optional(within(LEVEL_DB), 0),
  pacedRateSpm: v.optional(within(RATE_SPM), 120),
  pacedSetId: v.optional(v.string()),
  timeToBreathe: v.optional(v.boolean(), false),
  readWpm: v.optional(within(PACE_WPM), 130),
  vibrationOn: v.optional(v.boolean(), true),
  minSessionSec: v.optional(v.picklist(MIN_SESSION_CHOICES_SEC), 10),
});

const ProfileSchema = v.object({
  routeType: v.picklist(['wired', 'usb']),
  measuredLatencyMs: count,
  userOffsetMs: within(OFFSET_MS),
  updatedAt: instant,
  input: v.picklist(['built-in', 'external']),
  outputName: v.string(),
});

export const CalibrationSchema = v.object({
  wired: v.optional(ProfileSchema),
  usb: v.optional(ProfileSchema),
});

export const EntitlementSchema = v.object({
  unlocked: v.optional(v.boolean(), false),
  productId: v.optional(v.string()),
  verifiedAt: v.optional(instant),
});

export type Session = v.InferOutput<typeof SessionSchema>;
export type Tool = Session['tool'];
export type Settings = v.InferOutput<typeof SettingsSchema>;
export type CalibrationProfile = v.InferOutput<typeof ProfileSchema>;
export type Entitlement = v.InferOutput<typeof EntitlementSchema>;

/** A session's settings and counts, before its tool fills in the ones that it has. */
export const NO_DETAILS = {
  delayMs: null,
  rateSpm: null,
  wpm: null,
  exerciseId: null,
  textId: null,
  dafWhileReading: false,
  gentleCount: null,
  suddenCount: null,
};

export type SessionDetails = Partial<Pick<Session, keyof typeof NO_DETAILS>>;
