import { AppError, type LibraryParseOptions, MAX_LIST_ENTRIES } from '@inkgrove/domain';
import { useMutation } from '@tanstack/react-query';
import FileX from 'lucide-react-native/icons/file-x';
import { type ReactElement, useMemo, useState } from 'react';

import { Button } from '@/components/Button';
import { CardSkeletons } from '@/components/CardSkeletons';
import { EmptyState } from '@/components/EmptyState';
import { ErrorState } from '@/components/ErrorState';
import { Notice } from '@/components/Notice';
import { ScrollScreen } from '@/components/ScrollScreen';
import { StackHeader } from '@/components/StackHeader';
import { Text } from '@/components/Text';
import { useCatalog } from '@/features/books/hooks/useCatalog';
import { SuspensionNotice } from '@/features/moderation/components/SuspensionNotice';
import { useSuspensionEnd } from '@/features/moderation/hooks/useSuspensionEnd';
import { IncompleteListState } from '@/features/reading-list/components/IncompleteListState';
import { useReadingList } from '@/features/reading-list/hooks/useReadingList';
import { getErrorMessage } from '@/lib/errorMessages';
import { formatCount } from '@/lib/formatNumbers';

import { getFileErrorMessage } from '../getFileErrorMessage';
import { useImportPreview } from '../hooks/useImportPreview';
import { useLibraryImport } from '../hooks/useLibraryImport';
import type { LibraryFile } from '../pickLibraryFile';
import { selectImportItems } from '../selectImportItems';
import { CustomShelfGroup } from './CustomShelfGroup';
import { DateOrderGroup } from './DateOrderGroup';
import { EntryUpdateGroup } from './EntryUpdateGroup';
import { ImportSummary } from './ImportSummary';
import { OmissionGroup } from './OmissionGroup';
import { RowNoticeGroup } from './RowNoticeGroup';
import { UncertainMatchGroup } from './UncertainMatchGroup';

interface PreviewStepProps {
  file: LibraryFile;
  onClose: () => void;
}

export function PreviewStep({ file, onClose }: PreviewStepProps): ReactElement {
  const [options, setOptions] = useState<LibraryParseOptions>({});
  const [shouldRestore, setShouldRestore] = useState(false);
  const [confirmedLineNumbers, setConfirmedLineNumbers] = useState<ReadonlySet<number>>(new Set());
  const catalogState = useCatalog();
  const {
    data: preview,
    error,
    isPlaceholderData,
  } = useImportPreview(file, { ...options, confirmedLineNumbers }, catalogState.catalog);
  const listLength = useReadingList((state) => state.entries.length);
  const isListComplete = useReadingList((state) => state.isComplete);
  const { startImport } = useLibraryImport();
  const isSuspended = useSuspensionEnd() !== null;

  const selection = useMemo(
    () => selectImportItems(preview, { shouldRestore, isSuspended }),
    [preview, shouldRestore, isSuspended],
  );
  const { items, addedEntries, bookCount, withheldCount } = selection;
  const isEmpty = bookCount === 0 && selection.journalContents.length === 0;
  // A book that is already listed can gain the ambiguous date, so the plan may still be empty.
  const needsDateOrder = Boolean(preview?.ambiguousDate) && options.dateOrder === undefined;
  const startMutation = useMutation({
    mutationFn: async () => {
      if (listLength + addedEntries.length > MAX_LIST_ENTRIES) {
        throw new AppError(
          'list_full',
          `${addedEntries.length} more entries exceed ${MAX_LIST_ENTRIES}`,
        );
      }
      await startImport(items, selection.journalContents);
    },
    onSuccess: onClose,
    gcTime: 0,
  });

  function renderContent(): ReactElement {
    if (error) {
      return (
        <EmptyState
          icon={FileX}
          tone="danger"
          title="This file can’t be imported"
          message={getFileErrorMessage(error)}
          action={{ label: 'Choose another file', onPress: onClose }}
        />
      );
    }
    if (catalogState.status === 'error') {
      return (
        <ErrorState
          message="The catalog didn’t load, so your books can’t be matched."
          onRetry={catalogState.retry}
        />
      );
    }
    if (!isListComplete) {
      return (
        <IncompleteListState errorMessage="An import needs your whole list, and it hasn’t loaded. Check your connection." />
      );
    }
    if (preview === undefined) {
      return <CardSkeletons />;
    }
    return (
      <>
        {preview.ambiguousDate && (
          <DateOrderGroup
            ambiguousDate={preview.ambiguousDate}
            value={options.dateOrder}
            onChange={(dateOrder) => setOptions({ ...options, dateOrder })}
          />
        )}
        <UncertainMatchGroup
          matches={preview.uncertainMatches}
          confirmedLineNumbers={confirmedLineNumbers}
          onChange={setConfirmedLineNumbers}
        />
        {withheldCount > 0 && <SuspensionNotice activity="import ratings or reviews" />}
        <ImportSummary
          fileName={file.name}
          plan={preview}
          selection={selection}
          shouldRestore={shouldRestore}
          onRestoreChange={setShouldRestore}
        />
        <EntryUpdateGroup changes={selection.changes} />
        <CustomShelfGroup
          customShelves={preview.customShelves}
          shelvesByName={options.shelvesByName}
          onChange={(shelvesByName) => setOptions({ ...options, shelvesByName })}
        />
        <RowNoticeGroup kind="adjusted" rows={preview.adjustedRows} />
        <RowNoticeGroup kind="combined" rows={preview.duplicateRows} />
        <RowNoticeGroup kind="rejected" rows={preview.rejectedRows} />
        <OmissionGroup columns={preview.ignoredColumns} tags={preview.omittedTags} />
      </>
    );
  }

  return (
    <ScrollScreen
      gradient="forest"
      header={<StackHeader title="Check your import" onBack={onClose} />}
      footer={
        preview && (
          <>
            {startMutation.isError && (
              <Notice tone="danger" message={getErrorMessage(startMutation.error)} />
            )}
            {needsDateOrder && (
              <Text variant="caption" color="muted" className="text-center">
                Choose how the dates are written first.
              </Text>
            )}
            {isEmpty && !needsDateOrder ? (
              <Button label="Choose another file" variant="secondary" onPress={onClose} />
            ) : (
              <Button
                label={bookCount === 0 ? 'Import' : `Import ${formatCount(bookCount, 'book')}`}
                disabled={needsDateOrder}
                isLoading={startMutation.isPending || isPlaceholderData}
                onPress={() => startMutation.mutate()}
              />
            )}
          </>
        )
      }
    >
      {renderContent()}
    </ScrollScreen>
  );
}
