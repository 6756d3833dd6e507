import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { FieldProblem, FieldProblems, FormResult } from '@/core/forms';

interface FieldBinding<Value> {
  value: Value;
  onChange(value: Value): void;
  error: string | undefined;
}

export interface DraftForm<Draft, Values> {
  draft: Draft;
  isDirty: boolean;
  /** True while a submitted draft is invalid. */
  hasProblems: boolean;
  change(edits: Partial<Draft>): void;
  /** The `value`, `onChange` and `error` props of the input for `field`. */
  bind<Field extends keyof Draft>(field: Field): FieldBinding<Draft[Field]>;
  /** Returns all values and those that the driver edited, or shows the problems and returns null. */
  submit(): { values: Values; changes: Partial<Values> } | null;
}

/**
 * Holds a form's edits on top of `stored`. An untouched field follows `stored`, so a change that
 * syncs in while the form is open is neither hidden nor overwritten.
 */
export function useDraft<Draft extends object, Values extends object>(
  stored: Draft,
  validate: (draft: Draft) => FormResult<Values>,
  initialEdits: Partial<Draft> = {},
): DraftForm<Draft, Values> {
  const { t } = useTranslation();
  const [edits, setEdits] = useState(initialEdits);
  const [wasSubmitted, setWasSubmitted] = useState(false);

  const draft = { ...stored, ...edits };
  const result = validate(draft);
  const problems: FieldProblems<PropertyKey> = wasSubmitted && !result.ok ? result.problems : {};
  const isEdited = (field: string): boolean =>
    draft[field as keyof Draft] !== stored[field as keyof Draft];
  const change = (next: Partial<Draft>): void => setEdits((current) => ({ ...current, ...next }));

  return {
    draft,
    isDirty: Object.keys(edits).some(isEdited),
    hasProblems: wasSubmitted && !result.ok,
    change,
    bind(field) {
      const problem: FieldProblem | undefined = problems[field];
      return {
        value: draft[field],
        onChange: (value) => setEdits((current) => ({ ...current, [field]: value })),
        error: problem && t(`problems.${problem}`),
      };
    },
    submit() {
      setWasSubmitted(true);
      if (!result.ok) return null;
      const changes = Object.entries(result.values).filter(([field]) => isEdited(field));
      return { values: result.values, changes: Object.fromEntries(changes) as Partial<Values> };
    },
  };
}
