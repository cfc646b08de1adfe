import type { ListEntry } from '@inkgrove/domain';

export type BookSheetName = 'actions' | 'pageCount' | 'cover' | 'dates' | 'review' | 'report';

/** The props of a part of Book Detail that shows the reader's entry. */
export interface EntrySectionProps {
  entry: ListEntry;
  onOpenSheet: (sheetName: BookSheetName) => void;
}
