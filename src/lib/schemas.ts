import * as v from 'valibot';

import {
  DELAY_MS,
  LEVEL_DB,
  MIN_SESSION_CHOICES_SEC,
  OFFSET_MS,
  PACE_WPM,
  PITCH_CHOICES_SEMITONES,
  RATE_SPM,
  type Range,
} from './ranges';

const IntegerSchema = v.pipe(v.number(), v.integer());
const CountSchema = v.pipe(v.number(), v.integer(), v.minValue(0));
const InstantSchema = v.pipe(
  v.string(),
  v.check((text) => !Number.isNaN(Date.parse(text))),
);
const SentenceModeSchema = v.picklist(['continue', 'rest', 'wait', 'repeat']);

const createRangeSchema = ({ min, max }: Range) =>
  v.pipe(v.number(), v.integer(), v.minValue(min), v.maxValue(max));

export const SessionSchema = v.object({
  id: v.string(),
  tool: v.picklist(['daf', 'paced', 'onset', 'read']),
  startedAt: InstantSchema,
  durationSec: CountSchema,
  delayMs: v.nullable(CountSchema),
  rateSpm: v.nullable(CountSchema),
  wpm: v.nullable(CountSchema),
  exerciseId: v.nullable(v.string()),
  textId: v.nullable(v.string()),
  dafWhileReading: v.boolean(),
  gentleCount: v.nullable(CountSchema),
  suddenCount: v.nullable(CountSchema),
  localDate: v.pipe(v.string(), v.isoDate()),
  // Omitted rather than null where they do not apply, which keeps a long log small.
  utcOffsetMinutes: v.optional(IntegerSchema),
  pitchSemitones: v.optional(IntegerSchema),
  setId: v.optional(v.string()),
  textTitle: v.optional(v.string()),
  sentenceMode: v.optional(SentenceModeSchema),
  selfPaced: v.optional(v.boolean()),
  tickOn: v.optional(v.boolean()),
  rating: v.optional(v.picklist(['hard', 'neutral', 'easy'])),
  note: v.optional(v.string()),
});

export const SettingsSchema = v.object({
  dafDelayMs: v.optional(createRangeSchema(DELAY_MS), 75),
  dafLevelDb: v.optional(createRangeSchema(LEVEL_DB), 0),
  dafPitchSemitones: v.optional(v.picklist(PITCH_CHOICES_SEMITONES), 0),
  useBuiltInMicrophone: v.optional(v.boolean(), false),
  questionsOn: v.optional(v.boolean(), true),
  questionDeckId: v.optional(v.string()),
  /** The index of each deck's current question, modulo the deck's size, by deck id. */
  questionIndexes: v.optional(v.record(v.string(), CountSchema), {}),
  pacedRateSpm: v.optional(createRangeSchema(RATE_SPM), 120),
  pacedSetId: v.optional(v.string()),
  pacedSentenceMode: v.optional(SentenceModeSchema, 'continue'),
  selfPaced: v.optional(v.boolean(), false),
  readWpm: v.optional(createRangeSchema(PACE_WPM), 130),
  readSentenceMode: v.optional(SentenceModeSchema, 'continue'),
  /** While undefined, the tick is on only with a screen reader. */
  tickOn: v.optional(v.boolean()),
  vibrationOn: v.optional(v.boolean(), true),
  minSessionSec: v.optional(v.picklist(MIN_SESSION_CHOICES_SEC), 10),
});

const ProfileSchema = v.object({
  routeType: v.picklist(['wired', 'usb']),
  measuredLatencyMs: CountSchema,
  userOffsetMs: createRangeSchema(OFFSET_MS),
  updatedAt: InstantSchema,
  input: v.picklist(['built-in', 'external']),
  outputName: v.string(),
  allowMmap: v.optional(v.boolean(), true),
});

export const CalibrationSchema = v.object({
  wired: v.optional(ProfileSchema),
  usb: v.optional(ProfileSchema),
  /** The `allowMmap` value known to work, by output kind. A missing entry means true. */
  allowMmapByOutput: v.optional(v.record(v.string(), v.boolean()), {}),
  /** True from Measure until the user confirms that the volume is down again. */
  isVolumeRaised: v.optional(v.boolean(), false),
});

export const EntitlementSchema = v.object({
  unlocked: v.optional(v.boolean(), false),
  productId: v.optional(v.string()),
  verifiedAt: v.optional(InstantSchema),
});

export const OwnTextSchema = v.object({
  id: v.string(),
  updatedAt: InstantSchema,
  title: v.string(),
  body: v.string(),
});

export const SyllablesSchema = v.object({
  /** Entries rather than a record, whose schema would drop the word "constructor". */
  corrections: v.optional(v.array(v.tuple([v.string(), v.array(v.string())])), []),
});

export const SkippedKeysSchema = v.object({ keys: v.optional(v.array(v.string()), []) });

export type Session = v.InferOutput<typeof SessionSchema>;
export type Tool = Session['tool'];
export type Rating = NonNullable<Session['rating']>;
export type SentenceMode = v.InferOutput<typeof SentenceModeSchema>;
export type Settings = v.InferOutput<typeof SettingsSchema>;
export type Calibration = v.InferOutput<typeof CalibrationSchema>;
export type CalibrationProfile = v.InferOutput<typeof ProfileSchema>;
export type Entitlement = v.InferOutput<typeof EntitlementSchema>;
export type OwnText = v.InferOutput<typeof OwnTextSchema>;

/** The fields that the user edits after a session is saved. */
export type SessionAnnotation = Pick<Session, 'rating' | 'note'>;

/** The settings and counts that a tool contributes to its session. */
export type SessionDetails = Partial<
  Omit<Session, 'id' | 'tool' | 'startedAt' | 'localDate' | 'utcOffsetMinutes' | 'durationSec'>
>;

export const DEFAULT_SESSION_DETAILS = {
  delayMs: null,
  rateSpm: null,
  wpm: null,
  exerciseId: null,
  textId: null,
  dafWhileReading: false,
  gentleCount: null,
  suddenCount: null,
};
