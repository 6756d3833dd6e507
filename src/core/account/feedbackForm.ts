import { feedbackSchema, type Feedback } from '../contract/account';
import { acceptValue, collectFields, parseText, type FormResult } from '../forms';

export type FeedbackDraft = Pick<Feedback, 'category' | 'text'>;

export const EMPTY_FEEDBACK_DRAFT: FeedbackDraft = { category: 'bug', text: '' };

export function validateFeedbackDraft(draft: FeedbackDraft): FormResult<FeedbackDraft> {
  return collectFields<FeedbackDraft>({
    category: acceptValue(draft.category),
    text: parseText(draft.text, feedbackSchema.shape.text),
  });
}
