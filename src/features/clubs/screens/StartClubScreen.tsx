import { zodResolver } from '@hookform/resolvers/zod';
import {
  type Book,
  createClubContract,
  findInvitationCode,
  MAX_CLUB_NAME_LENGTH,
} from '@inkgrove/domain';
import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import Ticket from 'lucide-react-native/icons/ticket';
import Users from 'lucide-react-native/icons/users';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { FormTextField } from '@/components/FormTextField';
import { ScrollScreen } from '@/components/ScrollScreen';
import { SectionHeader } from '@/components/SectionHeader';
import { SelectField } from '@/components/SelectField';
import { StackHeader } from '@/components/StackHeader';
import { Text } from '@/components/Text';
import { TextField } from '@/components/TextField';
import { useDiscardConfirmation } from '@/components/useDiscardConfirmation';
import { SubmitSection } from '@/features/auth/components/SubmitSection';
import { SuspensionNotice } from '@/features/moderation/components/SuspensionNotice';
import { useSuspensionEnd } from '@/features/moderation/hooks/useSuspensionEnd';
import { createId } from '@/lib/createId';
import { getDetailPath } from '@/lib/detailPaths';
import { getErrorMessage } from '@/lib/errorMessages';
import { useCurrentUser } from '@/lib/session/useCurrentUser';
import { useSession } from '@/lib/session/useSession';

import { callClubFunction } from '../api';
import { ClubBookPicker } from '../components/ClubBookPicker';

const formSchema = createClubContract.requestSchema.pick({ name: true });

function StartClubForm(): ReactElement {
  const session = useSession();
  const [clubId] = useState(createId);
  const [book, setBook] = useState<Book | null>(null);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { name: '' },
  });
  const { allowNavigation } = useDiscardConfirmation(formState.isDirty || book !== null);

  async function startClub({ name }: { name: string }): Promise<void> {
    try {
      await callClubFunction(session, createClubContract, { clubId, name, book });
      allowNavigation();
      router.replace(getDetailPath('club', clubId));
    } catch (error) {
      setError('root', { message: getErrorMessage(error) });
    }
  }

  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label="Club name"
        placeholder="Tuesday Lanterns"
        icon={Users}
        characterLimit={MAX_CLUB_NAME_LENGTH}
        enterKeyHint="done"
      />
      <SelectField
        label="First book (optional)"
        icon={BookOpen}
        value={book?.title ?? null}
        placeholder="Choose a book"
        onPress={() => setIsPickerOpen(true)}
        onClear={() => setBook(null)}
      />
      <SubmitSection
        label="Start club"
        errorMessage={formState.errors.root?.message}
        isSubmitting={formState.isSubmitting}
        onSubmit={() => void handleSubmit(startClub)()}
      />
      <ClubBookPicker
        title="Choose a book"
        isOpen={isPickerOpen}
        onSelect={setBook}
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  );
}

function InvitationCodeForm(): ReactElement {
  const [text, setText] = useState('');
  const [error, setError] = useState<string>();

  function openInvitation(): void {
    const code = findInvitationCode(text);
    setError(code === null ? 'Enter a code like K7QM-2XWD, or paste the link' : undefined);
    if (code !== null) {
      router.navigate(getDetailPath('invitation', code));
    }
  }

  return (
    <>
      <TextField
        label="Invitation code or link"
        placeholder="K7QM-2XWD"
        icon={Ticket}
        value={text}
        error={error}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="go"
        onChangeText={setText}
        onSubmitEditing={openInvitation}
      />
      <Button label="Find the club" variant="secondary" onPress={openInvitation} />
    </>
  );
}

export function StartClubScreen(): ReactElement {
  const { isAnonymous } = useCurrentUser();
  const isSuspended = useSuspensionEnd() !== null;

  return (
    <ScrollScreen gradient="forest" header={<StackHeader title="Start or join a club" />}>
      {isAnonymous ? (
        <EmptyState
          icon={Users}
          title="Read with your own people."
          message="Link an account to start a club or join one. You keep your list, rooms and stars."
          action={{ label: 'Link account', onPress: () => router.navigate('/link-account') }}
        />
      ) : (
        <>
          <Text color="muted">
            A private place to choose a book, follow a schedule and talk without spoilers. Members
            see your progress in the club’s book.
          </Text>
          {isSuspended ? <SuspensionNotice activity="start a club" /> : <StartClubForm />}
          <SectionHeader title="Have an invitation?" className="mt-3" />
          <InvitationCodeForm />
        </>
      )}
    </ScrollScreen>
  );
}
