import List from 'lucide-react-native/icons/list';
import { memo, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { type BodyRegion, loadBodyRegions } from '@/data/burns/body-tables';
import { formatQuantity } from '@/domain/numbers/format-number';
import { getRegionMark } from '@/domain/tools/burns/marks';
import { describeMark, describeRegion } from '@/domain/tools/burns/strings';
import { Badge } from '@/ui/badge';
import { DisclosureHeading } from '@/ui/card-heading';
import { RowLabel } from '@/ui/row-label';

import { useAgeColumn, useMarkEditor, useMarks } from './mark-editor';

const RegionRow = memo(function RegionRow({
  region,
  markText,
}: {
  region: BodyRegion;
  markText: string;
}) {
  const { t } = useTranslation('burns');
  const ageColumn = useAgeColumn();
  const applyBrush = useMarkEditor((editor) => editor.applyBrush);
  return (
    <Pressable
      role="button"
      onPress={() => applyBrush(region.id)}
      className={`min-h-14 flex-row items-center gap-3 border-t border-border px-4 py-2 active:opacity-70 ${markText ? 'bg-primary-soft' : 'bg-surface'}`}
    >
      <RowLabel label={describeRegion(region)} caption={markText || t('unmarked')} />
      {ageColumn ? (
        <Badge
          text={formatQuantity(region.percentByAge[ageColumn], '%', 2)}
          isSelected={markText !== ''}
        />
      ) : null}
    </Pressable>
  );
});

function RegionRows(): ReactNode {
  const marks = useMarks();
  return loadBodyRegions().map((region) => (
    <RegionRow
      key={region.id}
      region={region}
      markText={describeMark(getRegionMark(marks, region.id))}
    />
  ));
}

/** The diagram as a list, for screen readers: a row acts like a tap on its region. */
export function RegionList(): ReactNode {
  const { t } = useTranslation('burns');
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <>
      <DisclosureHeading
        icon={List}
        title={t('regionList')}
        isExpanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && <RegionRows />}
    </>
  );
}
