import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { listNotices, listWarnings } from '@/domain/tool/notices';
import { Banner } from '@/ui/banner';
import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';

import { bindAction } from './bind-action';
import { ScrollTarget } from './scroll-target';
import { useEvaluation, useToolSession } from './session-context';

const NOTICES_KEY = '$notices';

export function Notices(): ReactNode {
  const session = useToolSession();
  const notices = listNotices(useEvaluation(session.definition));
  if (notices.length === 0) return null;
  return (
    <ScrollTarget targetKey={NOTICES_KEY} className="gap-3">
      {notices.map(({ severity, text, action }) => (
        <Banner key={text} severity={severity} text={text} action={bindAction(session, action)} />
      ))}
    </ScrollTarget>
  );
}

/** Marks the pinned result card when warnings, which may be off screen, qualify the result. */
export const WarningsButton = memo(function WarningsButton() {
  const { t } = useTranslation('tool');
  const session = useToolSession();
  const severities = listWarnings(useEvaluation(session.definition)).map(
    ({ severity }) => severity,
  );
  if (severities.length === 0) return null;

  const isCritical = severities.includes('critical');
  const color = isCritical ? 'criticalText' : 'warningText';
  return (
    <Pressable
      role="button"
      aria-label={t('card.showWarnings', { count: severities.length })}
      hitSlop={12}
      onPress={() => {
        session.deactivateInput();
        session.scrollToInput(NOTICES_KEY);
      }}
      className={`-my-0.5 flex-row items-center gap-1 rounded-full px-2 py-0.5 active:opacity-70 ${isCritical ? 'bg-critical-fill' : 'bg-warning-fill'}`}
    >
      <Icon glyph={TriangleAlert} size={13} color={color} strokeWidth={2.5} />
      <Text size="label" font="strong" color={color}>
        {severities.length}
      </Text>
    </Pressable>
  );
});
