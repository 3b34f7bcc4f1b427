import Info from 'lucide-react-native/icons/info';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { listItemNumbers, SUBSCALES } from '@/domain/tools/snap-iv/calculation';
import { getItemKey, SNAP_ITEMS } from '@/domain/tools/snap-iv/items';
import { SNAP_STRINGS } from '@/domain/tools/snap-iv/strings';
import { useEvaluation, useToolSession } from '@/features/tool/session-context';
import { Button } from '@/ui/button';
import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';

const ANSWERED_MARK_CLASSES: Record<string, string> = {
  0: 'h-1.5 bg-primary',
  1: 'h-3 bg-primary',
  2: 'h-[18px] bg-primary',
  3: 'h-6 bg-primary',
};

const ItemMark = memo(function ItemMark({ rating }: { rating: string }) {
  return (
    <View className={`flex-1 rounded-full ${ANSWERED_MARK_CLASSES[rating] ?? 'h-6 bg-border'}`} />
  );
});

/** One mark for each item, grouped by subscale: grey until answered, then as tall as its rating. */
function AnswerProfile(): ReactNode {
  const { values } = useEvaluation(useToolSession().definition);
  return (
    <View aria-hidden className="flex-1 flex-row gap-2 pl-1">
      {SUBSCALES.map((subscale) => (
        <View key={subscale} className="h-6 flex-1 flex-row items-end gap-0.5">
          {listItemNumbers(subscale).map((itemNumber) => (
            <ItemMark key={itemNumber} rating={String(values[getItemKey(itemNumber)])} />
          ))}
        </View>
      ))}
    </View>
  );
}

function Disclaimer(): ReactNode {
  return (
    <View className="w-32 flex-row items-center gap-1.5">
      <Icon glyph={Info} size={18} color="muted" />
      <Text size="label" color="muted" className="flex-1">
        {SNAP_STRINGS.shortDisclaimer}
      </Text>
    </View>
  );
}

/** Once every item is answered, it gives way to the disclaimer that the incomplete card showed. */
function JumpButton(): ReactNode {
  const { t } = useTranslation('snap');
  const session = useToolSession();
  const { values } = useEvaluation(session.definition);
  const firstUnansweredItem = SNAP_ITEMS.find(({ inputKey }) => !(inputKey in values));
  if (!firstUnansweredItem) return <Disclaimer />;
  return (
    <Button
      label={t('goToItem', { itemNumber: firstUnansweredItem.itemNumber })}
      variant="soft"
      isSmall
      className="min-w-32"
      onPress={() => session.scrollToInput(firstUnansweredItem.inputKey)}
    />
  );
}

export function ProgressToolbar(): ReactNode {
  return (
    <View className="min-h-[52px] flex-row items-center gap-3 py-2">
      <AnswerProfile />
      <JumpButton />
    </View>
  );
}
