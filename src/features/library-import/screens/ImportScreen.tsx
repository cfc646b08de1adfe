import { type ReactElement, useState } from 'react';

import { FileSelectionStep } from '../components/FileSelectionStep';
import { PreviewStep } from '../components/PreviewStep';
import { ProgressStep } from '../components/ProgressStep';
import { useLibraryImport } from '../hooks/useLibraryImport';
import type { LibraryFile } from '../pickLibraryFile';

export function ImportScreen(): ReactElement {
  const { status } = useLibraryImport();
  const [file, setFile] = useState<LibraryFile | null>(null);

  if (status !== 'idle') {
    return <ProgressStep />;
  }
  if (file === null) {
    return <FileSelectionStep onSelect={setFile} />;
  }
  return <PreviewStep file={file} onClose={() => setFile(null)} />;
}
