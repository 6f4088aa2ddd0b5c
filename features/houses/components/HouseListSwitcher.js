// A screen that shows one of several lists of route.params.houseId, chosen above the list.
import { useRoute } from '@react-navigation/native';
import { useState } from 'react';
import SegmentedControl from '../../../components/common/SegmentedControl';
import { findOption } from '../../../utils/collections';
import useHouse from '../hooks/useHouse';

/** @param props.lists A list of `{ key, label, List }`. List takes houseId and the props of RecordList. */
export default function HouseListSwitcher({ title, lists }) {
  const { houseId } = useRoute().params;
  const { houseName } = useHouse(houseId);
  const [listKey, setListKey] = useState(lists[0].key);
  const { List } = findOption(lists, listKey);
  return (
    <List
      houseId={houseId}
      title={title}
      subtitle={houseName}
      toolbar={<SegmentedControl label="Show" options={lists} value={listKey} onChange={setListKey} />}
    />
  );
}
