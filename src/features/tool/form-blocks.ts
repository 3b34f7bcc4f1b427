import type { Input } from '@/domain/tool/inputs';

export interface KeyedInput {
  inputKey: string;
  input: Input;
}

/** Consecutive inputs that are drawn together: rows of one card, or one input on its own. */
interface FormBlock {
  isCard: boolean;
  items: [KeyedInput, ...KeyedInput[]];
}

function isCardRow(input: Input): boolean {
  if (input.kind === 'choice') return input.layout === 'inline' || input.layout === 'stacked';
  return input.kind !== 'checklist' && input.kind !== 'custom';
}

export function groupIntoBlocks(items: readonly KeyedInput[]): FormBlock[] {
  const blocks: FormBlock[] = [];
  for (const item of items) {
    const isCard = isCardRow(item.input);
    const lastBlock = blocks.at(-1);
    if (isCard && lastBlock?.isCard && !item.input.heading) lastBlock.items.push(item);
    else blocks.push({ isCard, items: [item] });
  }
  return blocks;
}
