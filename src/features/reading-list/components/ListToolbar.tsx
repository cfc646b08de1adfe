import { countFilterConditions, type ListFilter } from '@inkgrove/domain';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import List from 'lucide-react-native/icons/list';
import ListFilterIcon from 'lucide-react-native/icons/list-filter';
import Tags from 'lucide-react-native/icons/tags';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { useSession } from '@/lib/session/useSession';

import { getListLayoutStore } from '../stores/listLayoutStore';
import { SortControl } from './SortControl';

interface ListToolbarProps {
  heading: string;
  filter: ListFilter;
  onOpenFilter: () => void;
  onStartSelection: () => void;
}

export function ListToolbar({
  heading,
  filter,
  onOpenFilter,
  onStartSelection,
}: ListToolbarProps): ReactElement {
  const { isGrid, setIsGrid } = useStore(getListLayoutStore(useSession()));
  const conditionCount = countFilterConditions(filter);
  return (
    <View className="-mb-1 flex-row flex-wrap items-center justify-end gap-x-2 pl-1">
      <Text variant="overline" color="muted" className="shrink grow">
        {heading}
      </Text>
      <View className="flex-row items-center gap-1">
        <SortControl />
        <IconButton
          icon={ListFilterIcon}
          label={conditionCount === 0 ? 'Filter' : `Filter, ${conditionCount} active`}
          variant={conditionCount === 0 ? 'muted' : 'primary'}
          size="small"
          onPress={onOpenFilter}
        />
        <IconButton
          icon={Tags}
          label="Tag several books"
          variant="muted"
          size="small"
          onPress={onStartSelection}
        />
        <IconButton
          icon={isGrid ? List : LayoutGrid}
          label={isGrid ? 'Show as rows' : 'Show as covers'}
          variant="muted"
          size="small"
          onPress={() => setIsGrid(!isGrid)}
        />
      </View>
    </View>
  );
}
