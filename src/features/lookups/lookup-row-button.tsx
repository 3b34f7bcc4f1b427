import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable, View } from 'react-native';

import type { LookupRow } from '@/domain/lookups/lookup-row';
import type { Alias } from '@/domain/search/search-index';
import { arePropsEqual } from '@/ui/are-props-equal';
import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';

import { HighlightedText } from './highlighted-text';

/** A nutrition bag has dozens of ingredients; its detail page shows them all. */
const MAX_DRUG_NAME_LINES = 4;

function openRow({ lookupId, id, alias }: LookupRow): void {
  Keyboard.dismiss();
  if (lookupId === 'drugs') {
    const brandParams = alias?.kind === 'brand' ? { brand: alias.text } : {};
    router.push({ pathname: '/drug/[id]', params: { id, ...brandParams } });
  } else {
    router.push({ pathname: '/icd/[version]', params: { version: lookupId, id } });
  }
}

/** Sets the salt in a lighter weight, so that the eye finds the word by which the list is sorted. */
function DrugName({
  title,
  saltPrefixLength = 0,
}: Pick<LookupRow, 'title' | 'saltPrefixLength'>): ReactNode {
  return (
    <Text font="strong" numberOfLines={MAX_DRUG_NAME_LINES}>
      {saltPrefixLength > 0 && (
        <Text>
          <HighlightedText text={title.slice(0, saltPrefixLength)} />
        </Text>
      )}
      <HighlightedText text={title.slice(saltPrefixLength)} />
    </Text>
  );
}

const AliasLabel = memo(function AliasLabel({ kind }: Pick<Alias, 'kind'>) {
  const { t } = useTranslation('lookups');
  return t(`aliases.${kind}`);
});

interface LookupRowButtonProps {
  row: LookupRow;
  className?: string;
}

/** A card row that opens the detail page of a code or a drug. */
export const LookupRowButton = memo(function LookupRowButton({
  row,
  className = '',
}: LookupRowButtonProps) {
  const { lookupId, code, title, alias, caption } = row;
  return (
    <Pressable
      role="button"
      onPress={() => openRow(row)}
      className={`min-h-14 flex-row items-center gap-3 px-3.5 py-2.5 active:bg-primary-soft ${className}`}
    >
      {code ? (
        <Text font="monoStrong" className={lookupId === 'cid10' ? 'min-w-12' : 'min-w-16'}>
          <HighlightedText text={code} isCode />
        </Text>
      ) : null}
      <View className="flex-1">
        {lookupId === 'drugs' ? (
          <DrugName title={title} saltPrefixLength={row.saltPrefixLength} />
        ) : (
          <Text>
            <HighlightedText text={title} />
          </Text>
        )}
        {alias || caption ? (
          <Text size="caption" color="muted" numberOfLines={2}>
            {alias ? <AliasLabel kind={alias.kind} /> : caption}
            {alias && <HighlightedText text={alias.text} />}
          </Text>
        ) : null}
      </View>
      <Icon glyph={ChevronRight} size={18} color="muted" />
    </Pressable>
  );
}, arePropsEqual);
