import { calculateSnap } from '@/domain/tools/snap-iv/calculation';

export function calculateCase({ rater, itemPoints }) {
  const { inattention, hyperactivity, opposition } = calculateSnap(rater, itemPoints);
  return {
    inattentionSumPoints: inattention.sumPoints,
    hyperactivitySumPoints: hyperactivity.sumPoints,
    oppositionSumPoints: opposition.sumPoints,
  };
}
