import { zodResolver } from '@hookform/resolvers/zod';
import {
  MAX_REPORT_NOTE_LENGTH,
  REPORT_REASONS,
  reportFormSchema,
  type ReportTarget,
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
import { useIsOnline } from '@/lib/useIsOnline';

import { createReport } from '../api';
import { REPORT_REASON_LABELS, REPORT_TARGET_LABELS } from '../reportLabels';

interface ReportSheetProps {
  /** Null closes the sheet. */
  target: ReportTarget | null;
  onClose: () => void;
}

export function ReportSheet({ target, onClose }: ReportSheetProps): ReactElement | null {
  return target && <ReportFormSheet target={target} onClose={onClose} />;
}

function ReportFormSheet({
  target,
  onClose,
}: ReportSheetProps & { target: ReportTarget }): ReactElement {
  const session = useSession();
  const isOnline = useIsOnline();
  const { control, formState, handleSubmit, setError } = useForm({
    resolver: zodResolver(reportFormSchema),
    defaultValues: { note: '' },
  });
  const { field, fieldState } = useController({ control, name: 'reason' });

  const submitForm = handleSubmit(async (form) => {
    try {
      await createReport(session, target, form);
      onClose();
      showToast({ tone: 'success', message: 'Report sent', detail: 'A moderator will review it.' });
    } catch (error) {
      setError('root', { message: getErrorMessage(error) });
    }
  });

  return (
    <FormSheet
      title={`Report this ${REPORT_TARGET_LABELS[target.type]}`}
      subtitle="The reader isn’t told who reported them."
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
            {REPORT_REASONS.map((reason) => (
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
          label="Note (optional)"
          multiline
          characterLimit={MAX_REPORT_NOTE_LENGTH}
        />
      </View>
    </FormSheet>
  );
}
