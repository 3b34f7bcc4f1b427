import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { TableStep } from '@/domain/tool/steps';
import { Text } from '@/ui/text';

/** Sizes a column by its longest text, which in a monospaced font is also its widest. */
function createColumnStyle(texts: readonly (string | undefined)[]): { flex: number } {
  return { flex: Math.max(...texts.map((text) => text?.length ?? 0)) + 1 };
}

export function LookupTable({ step }: { step: TableStep }): ReactNode {
  const { t } = useTranslation('tool');
  const isColumnSelected = (index: number): boolean =>
    (step.selectedColumnIndex ?? index) === index;
  const labelStyle = createColumnStyle([step.cornerLabel, ...step.rows.map(({ label }) => label)]);
  const columnStyles = step.columnLabels.map((label, index) =>
    createColumnStyle([label, ...step.rows.map(({ cells }) => cells[index])]),
  );
  return (
    <View className="gap-0.5">
      <View className="flex-row items-center gap-0.5 py-1">
        <Text size="label" font="mono" color="muted" style={labelStyle}>
          {step.cornerLabel}
        </Text>
        {step.columnLabels.map((label, index) => (
          <Text
            key={label}
            size="label"
            font={isColumnSelected(index) ? 'monoStrong' : 'mono'}
            color={isColumnSelected(index) ? 'text' : 'muted'}
            className="text-center"
            style={columnStyles[index]}
          >
            {label}
          </Text>
        ))}
      </View>
      {step.rows.map((row, rowIndex) => {
        const isRowSelected = rowIndex === step.selectedRowIndex;
        return (
          <View key={row.label} className="flex-row items-center gap-0.5">
            <Text
              size="label"
              font={isRowSelected ? 'monoStrong' : 'mono'}
              color={isRowSelected ? 'text' : 'muted'}
              style={labelStyle}
            >
              {row.label}
            </Text>
            {row.cells.map((cell, columnIndex) => {
              const isSelected = isRowSelected && isColumnSelected(columnIndex);
              return (
                <View
                  key={columnIndex}
                  style={columnStyles[columnIndex]}
                  className={`items-center rounded-badge py-[5px] ${isSelected ? 'bg-primary' : 'bg-surface'}`}
                >
                  <Text
                    size="label"
                    font={isSelected ? 'monoStrong' : 'mono'}
                    color={isSelected ? 'onPrimary' : 'muted'}
                    aria-label={isSelected ? t('steps.selectedCell', { value: cell }) : undefined}
                  >
                    {cell}
                  </Text>
                </View>
              );
            })}
          </View>
        );
      })}
    </View>
  );
}
