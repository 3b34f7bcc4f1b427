import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { isKeypadInput } from '@/domain/tool/inputs';
import { NotApplicableCard, ResultCard } from '@/ui/result-card/result-card';
import { useAnnouncement } from '@/ui/use-announcement';
import { useIsShortScreen } from '@/ui/use-is-short-screen';

import { bindAction } from './bind-action';
import { describeCard } from './describe-card';
import { WarningsButton } from './notices';
import { useSessionState, useToolSession } from './session-context';

export function ToolResultCard(): ReactNode {
  const { t } = useTranslation('tool');
  const session = useToolSession();
  const { evaluation, origin, activeKey } = useSessionState((state) => ({
    evaluation: state.evaluation,
    origin: state.origin,
    activeKey: state.activeKey,
  }));
  const { outcome } = evaluation;
  const activeInput = activeKey === undefined ? undefined : session.definition.inputs[activeKey];
  const isCompact = useIsShortScreen() && activeInput !== undefined && isKeypadInput(activeInput);
  const card = describeCard(session.definition, evaluation, t);

  const spokenParts =
    outcome.status === 'complete'
      ? [card.valueText, card.unit, card.chip?.label, card.summary]
      : [card.summary];
  useAnnouncement(outcome.status === 'incomplete' ? '' : spokenParts.filter(Boolean).join(' '));

  const title = origin === 'example' ? t('example') : card.title;
  if (outcome.status === 'notApplicable') {
    return (
      <NotApplicableCard
        title={title}
        reason={outcome.reason}
        action={bindAction(session, outcome.alternative)}
        isCompact={isCompact}
      />
    );
  }
  return <ResultCard {...card} title={title} Accessory={WarningsButton} isCompact={isCompact} />;
}
