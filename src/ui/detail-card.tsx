import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { DetailGroup, DetailRow } from '@/domain/tool/result';

import { Card } from './card';
import { SeverityChip } from './severity-chip';
import { Text } from './text';

function DetailRowView({ row, isFirst }: { row: DetailRow; isFirst: boolean }): ReactNode {
  return (
    <View
      accessible
      className={`min-h-14 flex-row items-center gap-3 px-4 py-2 ${isFirst ? '' : 'border-t border-border'}`}
    >
      <View className="flex-1 items-start">
        <View className="flex-row flex-wrap items-center gap-x-2">
          <Text font="strong" className="shrink">
            {row.label}
          </Text>
          {row.status && <SeverityChip {...row.status} isSmall />}
        </View>
        {row.caption ? (
          <Text size="caption" color="muted">
            {row.caption}
          </Text>
        ) : null}
      </View>
      <View className="max-w-[50%] items-end">
        <Text size="header" font="monoStrong" className="text-right">
          {row.valueText}
        </Text>
        {row.unit ? (
          <Text size="caption" color="muted" className="text-right">
            {row.unit}
          </Text>
        ) : null}
      </View>
    </View>
  );
}

/** A titled card of secondary results. children, such as a drawing, go above the rows. */
export function DetailCard({
  group,
  children,
}: {
  group: DetailGroup;
  children?: ReactNode;
}): ReactNode {
  return (
    <Card className="pb-1">
      <Text role="heading" size="row" font="strong" color="primary" className="px-4 pt-3.5">
        {group.title}
      </Text>
      {children}
      {group.rows.map((row, index) => (
        <DetailRowView key={index} row={row} isFirst={index === 0} />
      ))}
      {group.footnote ? (
        <Text size="caption" color="muted" className="px-4 pb-2.5 pt-1">
          {group.footnote}
        </Text>
      ) : null}
    </Card>
  );
}
