import { getMarkerName } from '@/domain/catalog/catalog';
import { computeAgeYears } from '@/domain/dates';
import type { AssessedMarker } from '@/domain/lab/assessment';
import type { Grade } from '@/domain/lab/grade';
import type { Urgency } from '@/domain/lab/urgency';
import type { LocalDate, Relation, Sex } from '@/domain/records';
import { getRelationToUser, type Person } from './person';
import { createRedactor, type Redactor } from './redaction';

const MAX_PRINTED_TEXT_LENGTH = 120;

export interface MemberProfile {
  ageYears: number;
  sex: Sex;
  relation: Relation;
}

export interface MeasurementText {
  value: string;
  unit: string;
}

export interface MarkerResult extends MeasurementText {
  label: string;
  refLow: number | null;
  refHigh: number | null;
  grade: Grade | 'ungraded';
  urgency: Urgency;
}

export interface ExplainRequest {
  member: MemberProfile;
  marker: MarkerResult;
}

export function buildMemberProfile(member: Person, date: LocalDate): MemberProfile {
  const ageYears = Math.max(0, computeAgeYears(member.birthDate, date));
  return { ageYears, sex: member.sex, relation: getRelationToUser(member) };
}

// Text from a page is redacted too, because a misread row can hold the patient's name.

export function buildMeasurementText(marker: AssessedMarker, redactText: Redactor): MeasurementText {
  const value =
    marker.value === null
      ? redactText(marker.textValue ?? '', MAX_PRINTED_TEXT_LENGTH)
      : `${marker.comparator ?? ''}${marker.value.toFixed(marker.fractionDigitCount)}`;
  return { value, unit: redactText(marker.unit, MAX_PRINTED_TEXT_LENGTH) };
}

export function buildMarkerResult(marker: AssessedMarker, redactText: Redactor): MarkerResult {
  const { range, grade, urgency } = marker.assessment;
  return {
    label: getMarkerName({ code: marker.code, name: redactText(marker.name, MAX_PRINTED_TEXT_LENGTH) }),
    ...buildMeasurementText(marker, redactText),
    refLow: range?.low ?? null,
    refHigh: range?.high ?? null,
    grade: grade ?? 'ungraded',
    urgency,
  };
}

export function buildExplainRequest(marker: AssessedMarker, member: Person, family: Person[]): ExplainRequest {
  return {
    member: buildMemberProfile(member, marker.reportDate),
    marker: buildMarkerResult(marker, createRedactor(family)),
  };
}
