import { calculateRodwell } from '@/domain/tools/rodwell/calculation';

export function calculateCase(inputs) {
  return calculateRodwell({ ...inputs, hasDegenerativeChanges: inputs.degenerativeChanges });
}
