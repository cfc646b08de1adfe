import { zodResolver } from '@hookform/resolvers/zod';
import {
  CORRECTION_REASONS,
  MAX_REPORT_NOTE_LENGTH,
  REPORT_REASONS,
  reportFormSchema,
  type ReportReason,
  type ReportSubject,
  RULE_VIOLATION_REASONS,
} from '@inkgrove/domain';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { View } from 'react-native';

import { Field } from '@/components/Field';
import { FormSheet } from '@/components/FormSheet';
import { FormTextField } from '@/components/FormTextField';
import { Notice } from '@/components/Notice';
import { RadioRow } from '@/components/RadioRow';
import { showToast } from '@/components/toasts';
import { getErrorMessage } from '@/lib/errorMessages';
import { useSession } from '@/lib/session/useSession';
import { getInstallationId } from '@/lib/storage/installationId';
import { useIsOnline } from '@/lib/useIsOnline';
import { useServices } from '@/services/useServices';

import { createReport } from '../api';
import { REPORT_REASON_LABELS, REPORT_TARGET_LABELS } from '../reportLabels';

interface ReportSheetProps {
  /** Null closes the sheet. */
  target: ReportSubject | null;
  /** For a book that the reader can only ask to have corrected: the catalog's, or their own. */
  isCorrectionOnly?: boolean;
  onClose: () => void;
}

const NOTE_LABELS: Partial<Record<ReportReason, string>> = {
  wrong_detail: 'What should it say? (optional)',
  duplicate: 'Which book does it repeat? (optional)',
};

function listReasons({ type }: ReportSubject, isCorrectionOnly: boolean): readonly ReportReason[] {
  if (type !== 'book') {
    return RULE_VIOLATION_REASONS;
  }
  return isCorrectionOnly ? CORRECTION_REASONS : REPORT_REASONS;
}

function describeReport({ sourceMessage }: ReportSubject, isCorrectionOnly: boolean): string {
  if (isCorrectionOnly) {
    return 'A moderator checks it and corrects the book.';
  }
  const attachmentNote = sourceMessage === undefined ? '' : 'Their message is attached. ';
  return `${attachmentNote}The reader isn’t told who reported them.`;
}

export function ReportSheet({ target, ...props }: ReportSheetProps): ReactElement | null {
  return target && <ReportFormSheet target={target} {...props} />;
}

function ReportFormSheet({
  target,
  isCorrectionOnly = false,
  onClose,
}: ReportSheetProps & { target: ReportSubject }): ReactElement {
  const session = useSession();
  const { deviceStorage } = useServices();
  const isOnline = useIsOnline();
  const { control, formState, handleSubmit, setError } = useForm({
    resolver: zodResolver(reportFormSchema),
    defaultValues: { note: '' },
  });
  const { field, fieldState } = useController({ control, name: 'reason' });

  const submitForm = handleSubmit(async (form) => {
    try {
      await createReport(session, {
        ...form,
        target,
        sourceMessage: target.sourceMessage ?? null,
        installationId: await getInstallationId(deviceStorage),
      });
      onClose();
      showToast({ tone: 'success', message: 'Report sent', detail: 'A moderator will review it.' });
    } catch (error) {
      setError('root', { message: getErrorMessage(error) });
    }
  });

  return (
    <FormSheet
      title={`Report this ${REPORT_TARGET_LABELS[target.type]}`}
      subtitle={describeReport(target, isCorrectionOnly)}
      submitLabel="Send report"
      formState={formState}
      errorMessage={formState.errors.root?.message}
      offlineMessage={isOnline ? undefined : 'Offline. Reporting needs a connection.'}
      onSubmit={submitForm}
      onClose={onClose}
    >
      <View className="gap-3 pt-2">
        <Field label="Reason" error={fieldState.error?.message}>
          <View role="radiogroup" aria-label="Reason">
            {listReasons(target, isCorrectionOnly).map((reason) => (
              <RadioRow
                key={reason}
                {...REPORT_REASON_LABELS[reason]}
                isSelected={field.value === reason}
                onSelect={() => field.onChange(reason)}
              />
            ))}
          </View>
        </Field>
        {field.value === 'unsafe' && (
          <Notice
            tone="warning"
            message="If someone is in danger, call your local emergency number first."
          />
        )}
        <FormTextField
          control={control}
          name="note"
          label={NOTE_LABELS[field.value] ?? 'Note (optional)'}
          multiline
          characterLimit={MAX_REPORT_NOTE_LENGTH}
        />
      </View>
    </FormSheet>
  );
}
