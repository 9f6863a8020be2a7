import type { AgingBasis } from '../../services/generated';

const DAY_BUCKETS = ['days0To30', 'days31To60', 'days61To90', 'daysOver90'] as const;

export type AgingBucket = 'notYetDue' | (typeof DAY_BUCKETS)[number];

/** The buckets of each view, the newest debt first. */
export const AGING_BUCKETS: Record<AgingBasis, readonly AgingBucket[]> = {
  charge_date: DAY_BUCKETS,
  due_date: ['notYetDue', ...DAY_BUCKETS],
};
