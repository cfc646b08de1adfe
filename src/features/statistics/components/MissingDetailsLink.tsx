import { router } from 'expo-router';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';

import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { formatCount } from '@/lib/formatNumbers';

import { type MissingDetail, useIncompleteEntries } from '../hooks/useIncompleteEntries';

const TEXTS: Record<MissingDetail, { detailName: string; consequence: string }> = {
  pageCount: { detailName: 'page count', consequence: 'Left out of your pages' },
  finishDate: { detailName: 'finish date', consequence: 'Not counted in any year' },
};

interface MissingDetailsLinkProps {
  detail: MissingDetail;
  year: number;
}

export function MissingDetailsLink({ detail, year }: MissingDetailsLinkProps): ReactElement | null {
  const entryCount = useIncompleteEntries(detail, year).length;
  const { detailName, consequence } = TEXTS[detail];
  return entryCount === 0 ? null : (
    <ListGroup>
      <ListRow
        icon={Info}
        title={`${formatCount(entryCount, 'book')} without a ${detailName}`}
        subtitle={consequence}
        onPress={() => router.navigate({ pathname: '/missing-details', params: { detail, year } })}
      />
    </ListGroup>
  );
}
