import type { RecordStore } from '@/db/recordStore';

export interface RepositoryParts {
  records: RecordStore;
  now(): number;
  uuid(): string;
}

export type RuleCode = 'shiftAlreadyOpen' | 'shiftFull' | 'recordMissing';

/** A write that a rule refused. `code` has a message under `ruleErrors` in the translations. */
export class RuleError extends Error {
  readonly code: RuleCode;

  constructor(code: RuleCode) {
    super(`Write refused by rule: ${code}`);
    this.code = code;
  }
}
