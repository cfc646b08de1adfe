import { isSuspended } from '@inkgrove/domain';
import { useLocalSearchParams } from 'expo-router';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { IconText } from '@/components/IconText';
import { Notice } from '@/components/Notice';
import { OfflineNotice } from '@/components/OfflineNotice';
import { ScrollScreen } from '@/components/ScrollScreen';
import { StackHeader } from '@/components/StackHeader';
import { ERROR_MESSAGES } from '@/lib/errorMessages';
import { useCurrentUser } from '@/lib/session/useCurrentUser';
import { useIsOnline } from '@/lib/useIsOnline';
import { useNow } from '@/lib/useNow';

import { CoverField } from '../components/CoverField';
import { CustomBookTextFields } from '../components/CustomBookTextFields';
import { useCustomBookForm } from '../hooks/useCustomBookForm';

export function AddCustomBookScreen(): ReactElement {
  const { title = '' } = useLocalSearchParams<{ title?: string }>();
  const { form, coverPicker, submitForm } = useCustomBookForm(title);
  const { errors, isSubmitting } = form.formState;
  const isOnline = useIsOnline();
  const isUserSuspended = isSuspended(useCurrentUser(), useNow());

  return (
    <ScrollScreen
      header={<StackHeader title="Add your own book" />}
      footer={
        <>
          {isUserSuspended && <Notice tone="warning" message={ERROR_MESSAGES.account_suspended} />}
          {errors.root?.message ? <Notice tone="danger" message={errors.root.message} /> : null}
          {!isOnline && (
            <OfflineNotice
              message="Offline. Your book syncs when you reconnect."
              className="px-0 py-0"
            />
          )}
          <Button
            label="Add to Want to read"
            isLoading={isSubmitting}
            disabled={isUserSuspended || coverPicker.isPicking}
            onPress={submitForm}
          />
        </>
      }
    >
      <CoverField {...coverPicker} />
      <CustomBookTextFields form={form} />
      <IconText icon={Info}>Other readers can find books you add.</IconText>
    </ScrollScreen>
  );
}
