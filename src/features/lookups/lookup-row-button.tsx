import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable, View } from 'react-native';

import type { LookupRow } from '@/domain/lookups/lookup-row';
import { highlightCode, highlightText } from '@/domain/search/highlight';
import type { Alias } from '@/domain/search/search-index';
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

function AliasCaption({
  alias,
  queryWords,
}: {
  alias: Alias;
  queryWords: readonly string[];
}): ReactNode {
  const { t } = useTranslation('lookups');
  return (
    <Text size="caption" color="muted" numberOfLines={2}>
      {t(`aliases.${alias.kind}`)}
      <HighlightedText segments={highlightText(alias.text, queryWords)} />
    </Text>
  );
}

interface LookupRowButtonProps {
  row: LookupRow;
  queryWords?: readonly string[];
}

/** Sets the salt in a lighter weight, so that the eye finds the word by which the list is sorted. */
function DrugName({ row, queryWords = [] }: LookupRowButtonProps): ReactNode {
  const { title, saltPrefixLength = 0 } = row;
  return (
    <Text numberOfLines={MAX_DRUG_NAME_LINES}>
      <HighlightedText segments={highlightText(title.slice(0, saltPrefixLength), queryWords)} />
      <Text font="strong">
        <HighlightedText segments={highlightText(title.slice(saltPrefixLength), queryWords)} />
      </Text>
    </Text>
  );
}

/** A card row that opens the detail page of a code or a drug. */
export function LookupRowButton({ row, queryWords = [] }: LookupRowButtonProps): ReactNode {
  return (
    <Pressable
      role="button"
      onPress={() => openRow(row)}
      className="min-h-14 flex-row items-center gap-3 px-3.5 py-2.5 active:bg-primary-soft"
    >
      {row.code ? (
        <Text font="monoStrong" className={row.lookupId === 'cid10' ? 'min-w-12' : 'min-w-16'}>
          <HighlightedText segments={highlightCode(row.code, queryWords)} />
        </Text>
      ) : null}
      <View className="flex-1">
        {row.lookupId === 'drugs' ? (
          <DrugName row={row} queryWords={queryWords} />
        ) : (
          <Text>
            <HighlightedText segments={highlightText(row.title, queryWords)} />
          </Text>
        )}
        {row.alias && <AliasCaption alias={row.alias} queryWords={queryWords} />}
        {row.caption && !row.alias ? (
          <Text size="caption" color="muted" numberOfLines={2}>
            {row.caption}
          </Text>
        ) : null}
      </View>
      <Icon glyph={ChevronRight} size={18} color="muted" />
    </Pressable>
  );
}
