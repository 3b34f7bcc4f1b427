import { type ComponentType, Fragment, memo, type ReactNode } from 'react';

import { CardList } from '@/ui/card';
import { useHasPainted } from '@/ui/use-has-painted';

import { BooleanField } from './fields/boolean-field';
import { ChecklistField } from './fields/checklist-field';
import { ChoiceField } from './fields/choice-field';
import { KeypadField } from './fields/keypad-field';
import { SectionHeading } from './fields/section-heading';
import { groupIntoBlocks, type KeyedInput } from './form-blocks';
import { ScrollTarget } from './scroll-target';
import { useSessionState, useToolSession } from './session-context';
import type { ToolViews } from './tool-views';

const FIRST_FRAME_INPUT_COUNT = 4;

function StandardField({ inputKey, input }: KeyedInput): ReactNode {
  switch (input.kind) {
    case 'number':
    case 'date':
    case 'time':
      return <KeypadField inputKey={inputKey} input={input} />;
    case 'choice':
      return <ChoiceField inputKey={inputKey} input={input} />;
    case 'checklist':
      return <ChecklistField inputKey={inputKey} input={input} />;
    case 'boolean':
      return <BooleanField inputKey={inputKey} input={input} />;
    case 'custom':
      throw new Error(`ToolViews.fields has no component for the custom input "${inputKey}"`);
  }
}

const Field = memo(function Field({
  CustomField,
  ...item
}: KeyedInput & { CustomField?: ComponentType }) {
  return (
    <ScrollTarget targetKey={item.inputKey}>
      {CustomField ? <CustomField /> : <StandardField {...item} />}
    </ScrollTarget>
  );
});

export function InputForm({ customFields }: { customFields: ToolViews['fields'] }): ReactNode {
  const { inputs } = useToolSession().definition;
  const visibleKeys = useSessionState(({ evaluation }) => Object.keys(evaluation.readings));
  const items = Object.entries(inputs)
    .filter(([inputKey, input]) => visibleKeys.includes(inputKey) && !input.isSetByAction)
    .map(([inputKey, input]) => ({ inputKey, input }))
    .slice(0, useHasPainted() ? undefined : FIRST_FRAME_INPUT_COUNT);

  return groupIntoBlocks(items).map((block) => {
    const [firstItem] = block.items;
    const fields = block.items.map((item) => (
      <Field key={item.inputKey} CustomField={customFields?.[item.inputKey]} {...item} />
    ));
    return (
      <Fragment key={firstItem.inputKey}>
        <SectionHeading {...firstItem} />
        {block.isCard ? <CardList>{fields}</CardList> : fields}
      </Fragment>
    );
  });
}
