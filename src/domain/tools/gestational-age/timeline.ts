import { calculateDateAtAge, type Dating, DAYS_PER_WEEK } from './calculation';

const MILESTONE_IDS = [
  'start',
  'secondTrimester',
  'thirdTrimester',
  'term',
  'dueDate',
  'postTerm',
] as const;

type MilestoneId = (typeof MILESTONE_IDS)[number];

export const MILESTONE_WEEKS: Record<MilestoneId, number> = {
  start: 0,
  secondTrimester: 14,
  thirdTrimester: 28,
  term: 37,
  dueDate: 40,
  postTerm: 42,
};

export interface Milestone {
  id: MilestoneId;
  weeks: number;
  date: Date;
  isReached: boolean;
}

export interface PregnancyTimeline {
  source: Dating['source'];
  ageDays: number;
  milestones: Milestone[];
}

export function buildTimeline(dating: Dating, ageDays: number): PregnancyTimeline {
  const milestones = MILESTONE_IDS.map((id) => {
    const weeks = MILESTONE_WEEKS[id];
    const milestoneAgeDays = weeks * DAYS_PER_WEEK;
    return {
      id,
      weeks,
      date: calculateDateAtAge(dating, milestoneAgeDays),
      isReached: ageDays >= milestoneAgeDays,
    };
  });
  return { source: dating.source, ageDays, milestones };
}
