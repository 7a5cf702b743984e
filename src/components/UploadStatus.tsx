import type { ReactNode } from 'react';

import type { AuthenticatedMutation } from '@/hooks/use-authenticated-mutation';

import { Banner } from './Banner';
import { ProgressBar } from './ProgressBar';

/** The progress of a running backup, or why the last one failed. */
export function UploadStatus({ upload }: { upload: AuthenticatedMutation }): ReactNode {
  if (upload.isPending) return <ProgressBar label="Backing up" progress={upload.progress} />;
  return upload.errorMessage !== null && <Banner tone="danger" message={upload.errorMessage} />;
}
