import { useLocalSearchParams } from 'expo-router';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { IconText } from '@/components/IconText';
import { Notice } from '@/components/Notice';
import { OfflineNotice } from '@/components/OfflineNotice';
import { ScrollScreen } from '@/components/ScrollScreen';
import { StackHeader } from '@/components/StackHeader';
import { SuspensionNotice } from '@/features/moderation/components/SuspensionNotice';
import { useSuspensionEnd } from '@/features/moderation/hooks/useSuspensionEnd';
import { useIsOnline } from '@/lib/useIsOnline';

import { CoverField } from '../components/CoverField';
import { CustomBookTextFields } from '../components/CustomBookTextFields';
import { useCustomBookForm } from '../hooks/useCustomBookForm';

export function AddCustomBookScreen(): ReactElement {
  const { title = '' } = useLocalSearchParams<{ title?: string }>();
  const { form, coverPicker, submitForm } = useCustomBookForm(title);
  const { errors, isSubmitting } = form.formState;
  const isOnline = useIsOnline();
  const isSuspended = useSuspensionEnd() !== null;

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
            label="Add to Want to read"
            isLoading={isSubmitting}
            disabled={isSuspended || coverPicker.isPicking}
            onPress={submitForm}
          />
        </>
      }
    >
      <SuspensionNotice activity="add your own books" />
      <CoverField {...coverPicker} />
      <CustomBookTextFields form={form} />
      <IconText icon={Info}>Other readers can find books you add.</IconText>
    </ScrollScreen>
  );
}
