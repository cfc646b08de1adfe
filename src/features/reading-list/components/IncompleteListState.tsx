import type { ReactElement } from 'react';

import { CardSkeletons } from '@/components/CardSkeletons';
import { ErrorState } from '@/components/ErrorState';
import { runInBackground } from '@/lib/reportError';

import { useIsListLoading } from '../hooks/useIsListLoading';
import { useReadingList } from '../hooks/useReadingList';

interface IncompleteListStateProps {
  errorMessage: string;
  skeleton?: ReactElement;
}

/** The loading or error state of a screen that needs the whole list, until `isComplete`. */
export function IncompleteListState({
  errorMessage,
  skeleton = <CardSkeletons />,
}: IncompleteListStateProps): ReactElement {
  const isLoading = useIsListLoading();
  const restartSync = useReadingList((state) => state.restartSync);

  if (isLoading) {
    return skeleton;
  }
  return (
    <ErrorState
      message={errorMessage}
      onRetry={() => runInBackground('restartSync', restartSync())}
    />
  );
}
