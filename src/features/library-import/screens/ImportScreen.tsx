import { usePreventRemove } from 'expo-router/react-navigation';
import { type ReactElement, useState } from 'react';

import { FileSelectionStep } from '../components/FileSelectionStep';
import { PreviewStep } from '../components/PreviewStep';
import { ProgressStep } from '../components/ProgressStep';
import { useLibraryImport } from '../hooks/useLibraryImport';
import type { LibraryFile } from '../pickLibraryFile';

export function ImportScreen(): ReactElement {
  const { status } = useLibraryImport();
  const [file, setFile] = useState<LibraryFile | null>(null);
  const closePreview = (): void => setFile(null);
  // Android's back button and the back gesture return one step, as the header's button does.
  usePreventRemove(status === 'idle' && file !== null, closePreview);

  if (status !== 'idle') {
    return <ProgressStep />;
  }
  if (file === null) {
    return <FileSelectionStep onSelect={setFile} />;
  }
  return <PreviewStep file={file} onClose={closePreview} />;
}
