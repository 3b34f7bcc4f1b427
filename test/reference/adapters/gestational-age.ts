import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

import {
  calculateAgeDays,
  calculateDueDate,
  createLmpDating,
  splitAge,
} from '@/domain/tools/gestational-age/calculation';

export function calculateCase({ lmpDate, referenceDate }) {
  const dating = createLmpDating(parseISO(lmpDate));
  return {
    estimatedDueDate: formatISO(calculateDueDate(dating), { representation: 'date' }),
    ...(referenceDate && splitAge(calculateAgeDays(dating, parseISO(referenceDate)))),
  };
}
