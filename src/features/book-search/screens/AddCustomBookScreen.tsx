import { LIST_STATUS_LABELS } from '@inkgrove/domain';
import { router, useLocalSearchParams } from 'expo-router';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { IconText } from '@/components/IconText';
import { Notice } from '@/components/Notice';
import { OfflineNotice } from '@/components/OfflineNotice';
import { ScrollScreen } from '@/components/ScrollScreen';
import { StackHeader } from '@/components/StackHeader';
import { useDiscardConfirmation } from '@/components/useDiscardConfirmation';
import { SuspensionNotice } from '@/features/moderation/components/SuspensionNotice';
import { useSuspensionEnd } from '@/features/moderation/hooks/useSuspensionEnd';
import { useIsOnline } from '@/lib/useIsOnline';

import { CoverField } from '../components/CoverField';
import { CustomBookFields } from '../components/CustomBookFields';
import { useCoverPicker } from '../hooks/useCoverPicker';
import { useCustomBookForm } from '../hooks/useCustomBookForm';

export function AddCustomBookScreen(): ReactElement {
  const { title: queryText = '' } = useLocalSearchParams<{ title?: string }>();
  const coverPicker = useCoverPicker(null);
  const bookForm = useCustomBookForm(queryText, coverPicker.coverBase64);
  const { errors, isDirty, isSubmitting } = bookForm.form.formState;
  const { allowNavigation } = useDiscardConfirmation(isDirty || coverPicker.isChanged);
  const isOnline = useIsOnline();
  const isSuspended = useSuspensionEnd() !== null;

  function showList(): void {
    allowNavigation();
    router.dismissTo('/list');
  }

  return (
    <ScrollScreen
      header={<StackHeader title="Add your own book" />}
      footer={
        <>
          {errors.root?.message ? <Notice tone="danger" message={errors.root.message} /> : null}
          {!isOnline && (
            <OfflineNotice message="Offline. Your book syncs later." className="px-0 py-0" />
          )}
          <Button
            label={`Add to ${LIST_STATUS_LABELS[bookForm.status]}`}
            isLoading={isSubmitting}
            disabled={isSuspended || coverPicker.isLoading}
            onPress={() => void bookForm.submitForm(showList)}
          />
        </>
      }
    >
      <SuspensionNotice activity="add your own books" />
      <CoverField {...coverPicker} />
      <CustomBookFields {...bookForm} />
      <IconText icon={Info}>Other readers can find books you add.</IconText>
    </ScrollScreen>
  );
}
