import type { IcdNote } from '@/data/lookups/lookup-tables';

/** A chapter, a block or a code. In a list, each entry is followed by its descendants. */
export interface IcdEntry {
  /** With its dot; empty for a chapter or a block. */
  code: string;
  title: string;
  depth: number;
  sectionLabel?: string;
  note?: IcdNote;
  uri?: string;
}
