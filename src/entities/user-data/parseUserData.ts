import { z } from 'zod/v3';

import {
  activitySchema,
  findActivityProblem,
  MAX_ACTIVITY_COUNT,
  type ActivityNameFields,
} from '@/entities/activity';
import { createOccurrenceId } from '@/entities/occurrence';
import { SCHEMA_VERSION } from '@/entities/settings';
import { findDuplicateIndex } from '@/shared/lib';

import { userDataSchema, type UserData } from './userData';

export interface ParseFailure {
  reason:
    | 'notJson'
    | 'notNawa'
    | 'newerVersion'
    | 'tooManyActivities'
    | 'duplicateActivity'
    | 'duplicateOccurrence'
    | 'invalidActivity'
    | 'invalidField';
  /** The path of the invalid value: relative to `activity` if that is set, otherwise to the root. */
  field?: string;
  activity?: ActivityNameFields;
  limit?: number;
}

type ParseResult = { userData: UserData } | { failure: ParseFailure };

/** What identifies a document as Nawa's, in any version. */
const envelopeSchema = z.object({
  schemaVersion: z.number().or(z.string()).nullable(),
  activities: z.array(z.unknown()),
});

/** Reads only enough of an activity to name it in an error message. */
const activityNameSchema = z.object({
  category: activitySchema.shape.category.catch('other'),
  customName: activitySchema.shape.customName.catch(null),
});

function describeSchemaError(json: unknown, error: z.ZodError): ParseFailure {
  const envelope = envelopeSchema.safeParse(json).data;
  if (!envelope) {
    return { reason: 'notNawa' };
  }
  if (Number(envelope.schemaVersion) > SCHEMA_VERSION) {
    return { reason: 'newerVersion' };
  }
  const path = error.issues[0]?.path ?? [];
  const [collection, index, ...fieldPath] = path;
  if (collection === 'activities' && fieldPath.length > 0) {
    const activity = activityNameSchema.parse(envelope.activities[Number(index)]);
    return { reason: 'invalidActivity', activity, field: fieldPath.join('.') };
  }
  return { reason: 'invalidField', field: path.join('.') };
}

function findRuleViolation({ activities, occurrences }: UserData): ParseFailure | null {
  if (activities.length > MAX_ACTIVITY_COUNT) {
    return { reason: 'tooManyActivities', limit: MAX_ACTIVITY_COUNT };
  }
  for (const activity of activities) {
    const problem = findActivityProblem(activity);
    if (problem) {
      return { reason: 'invalidActivity', activity, field: problem.field };
    }
  }
  const activityIndex = findDuplicateIndex(activities.map(activity => activity.id));
  if (activityIndex >= 0) {
    return { reason: 'duplicateActivity', activity: activities[activityIndex] };
  }
  const occurrenceIndex = Math.max(
    findDuplicateIndex(occurrences.map(occurrence => occurrence.id)),
    findDuplicateIndex(
      occurrences.map(({ activityId, date }) => createOccurrenceId(activityId, date)),
    ),
  );
  if (occurrenceIndex >= 0) {
    return { reason: 'duplicateOccurrence', field: `occurrences.${occurrenceIndex}` };
  }
  return null;
}

/** Validates a storage document or an export file. Unknown keys are dropped. */
export function parseUserData(text: string): ParseResult {
  let json: unknown;
  try {
    // `trim` also removes a byte-order mark.
    json = JSON.parse(text.trim());
  } catch {
    return { failure: { reason: 'notJson' } };
  }
  const result = userDataSchema.safeParse(json);
  if (!result.success) {
    return { failure: describeSchemaError(json, result.error) };
  }
  const failure = findRuleViolation(result.data);
  return failure ? { failure } : { userData: result.data };
}
