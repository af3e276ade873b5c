import { TEXT_FIELDS, type TextField } from '../../contract/textFields';
import { Refusal, type Message } from '../utils/refusal';

/** Why this text can't be saved in this field, if it can't. */
export function textProblem(field: TextField, typed = ''): Message | undefined {
  const { required, max } = TEXT_FIELDS[field];
  const text = typed.trim();
  if (required && text === '') {
    return { key: 'common.errors.required' };
  }
  // An emoji is two UTF-16 units, and should count as one character.
  const excess = text.length > max ? Array.from(text).length - max : 0;
  return excess > 0
    ? { key: 'common.errors.tooLong', values: { count: excess, max } }
    : undefined;
}

/** The text as it is saved: trimmed, and refused rather than cut. */
export function checkedText(field: TextField, typed = ''): string {
  const problem = textProblem(field, typed);
  if (problem) {
    throw new Refusal(problem.key, problem.values);
  }
  return typed.trim();
}

/** A field left blank is absent, never an empty string. */
export const optionalText = (field: TextField, typed?: string) =>
  checkedText(field, typed) || undefined;

/** For a field that gathers names one at a time, and so may be left empty. */
export const problemUnlessBlank = (field: TextField) => (typed: string) =>
  typed.trim() ? textProblem(field, typed) : undefined;
