import { useState, type ReactElement } from 'react';

import { FeedbackForm } from '@/ui/account/FeedbackForm';
import { FeedbackReceipt } from '@/ui/account/FeedbackReceipt';

export default function NewFeedbackRoute(): ReactElement {
  const [isQueued, setIsQueued] = useState(false);
  return isQueued ? <FeedbackReceipt /> : <FeedbackForm onQueued={() => setIsQueued(true)} />;
}
