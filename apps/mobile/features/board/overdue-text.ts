import { MAX_OVERDUE_COUNT, type KeyCounts } from '@latchway/shared/contracts/home';

export const overdueText = ({ overdue }: KeyCounts): string =>
  overdue < MAX_OVERDUE_COUNT ? String(overdue) : `${MAX_OVERDUE_COUNT}+`;
