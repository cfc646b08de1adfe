import type { Book } from '@inkgrove/domain';
import { useMutation } from '@tanstack/react-query';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { confirmAction } from '@/components/dialogs';
import { showErrorToast } from '@/components/showErrorToast';
import { getCoverKey } from '@/features/books/hooks/useCoverUri';
import { useSession } from '@/lib/session/useSession';
import { useIsOnline } from '@/lib/useIsOnline';

import { withdrawCustomBook } from '../api';

interface WithdrawBookButtonProps {
  book: Book;
  onWithdrawn: () => void;
}

export function WithdrawBookButton({ book, onWithdrawn }: WithdrawBookButtonProps): ReactElement {
  const session = useSession();
  const isOnline = useIsOnline();
  const { mutate, isPending } = useMutation({
    mutationFn: async () => {
      await withdrawCustomBook(session, book.id);
      await session.covers.deleteCover(getCoverKey(book));
    },
    onError: (error) => showErrorToast(error),
  });

  async function confirmWithdrawal(): Promise<void> {
    const isConfirmed = await confirmAction({
      icon: EyeOff,
      title: 'Withdraw this book?',
      message:
        'Other readers can no longer find it. Its cover and its room, with your messages there, are deleted. It stays on your list.',
      confirmLabel: 'Withdraw',
      isDestructive: true,
    });
    if (isConfirmed) {
      // Passed here, so that it does not run after the reader has left the screen.
      mutate(undefined, { onSuccess: onWithdrawn });
    }
  }

  return (
    <Button
      label="Withdraw this book"
      icon={EyeOff}
      variant="dangerText"
      size="medium"
      className="self-center"
      isLoading={isPending}
      disabled={!isOnline}
      onPress={() => void confirmWithdrawal()}
    />
  );
}
