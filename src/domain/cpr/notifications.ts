import {
  type AlertKind,
  type CodeAlert,
  getAdrenalineStage,
  getAdrenalineWaitMs,
  listAlerts,
} from './alerts';
import { formatShortDuration, SECOND_MS } from './duration';
import { type CodeStatus, CYCLE_MS } from './status';
import { CPR_STRINGS } from './strings';

/** iOS keeps 64 pending notifications. */
const MAX_NOTIFICATION_COUNT = 60;
/** iOS truncates a trigger to whole seconds and rejects one that has passed when it is scheduled. */
const MIN_LEAD_MS = 2 * SECOND_MS;

interface AlertText {
  title: string;
  body: string;
}

export interface ScheduledNotification extends AlertText {
  kind: AlertKind;
  atMs: number;
}

/** Words the adrenaline reminder as it stands at elapsedMs. */
export function describeAdrenaline(status: CodeStatus, elapsedMs: number): AlertText {
  const stage = getAdrenalineStage(status, elapsedMs);
  const title = CPR_STRINGS.adrenalineStages[stage];
  const waitText = formatShortDuration(getAdrenalineWaitMs(status, elapsedMs));
  const hasDose = status.lastAdrenalineMs !== null;
  if (stage === 'paused') {
    return {
      title,
      body: hasDose ? CPR_STRINGS.describeLastAdrenaline(waitText) : CPR_STRINGS.noDose,
    };
  }
  return {
    title,
    body: hasDose ? CPR_STRINGS.describeLastDose(waitText) : CPR_STRINGS.describeNoDose(waitText),
  };
}

function describeAlert(status: CodeStatus, alert: CodeAlert): AlertText {
  return alert.kind === 'cycle'
    ? { title: CPR_STRINGS.describeCycleEnd(alert.cycleNumber), body: CPR_STRINGS.cycleEndAction }
    : describeAdrenaline(status, alert.elapsedMs);
}

/** Lists the notifications that follow elapsedMs if the user logs nothing more. */
export function planNotifications(
  startedAtMs: number,
  status: CodeStatus,
  elapsedMs: number,
): ScheduledNotification[] {
  return listAlerts(status, elapsedMs + MIN_LEAD_MS, elapsedMs + MAX_NOTIFICATION_COUNT * CYCLE_MS)
    .slice(0, MAX_NOTIFICATION_COUNT)
    .map((alert) => ({
      kind: alert.kind,
      atMs: startedAtMs + alert.elapsedMs,
      ...describeAlert(status, alert),
    }));
}
