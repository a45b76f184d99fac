import { List } from '../../components/common/List.js';
import { useIsWide } from '../../hooks/common/useIsWide.js';
import { Table } from './table/Table.js';

// Records, each with an `id`: cards on a phone, and on a wide window a table with the chosen row beside it.
//
//   label, rows, header, empty, onEndReached
//   renderCard(row)     the phone's row
//   columns             the table's: see table/columns.js
//   renderDetail(row)   drawn beside the table. A Screen in it has no Back button
//   onOpen(row)         for Enter and a double click
//   sort, onSort        { key, descending } or null, if the caller does the sorting
//   picked, onPick      a Set of ids, if many rows can be chosen. `pickedActions` show under the table meanwhile
export function RecordList({ renderCard, ...props }) {
  if (useIsWide()) return <Table {...props} />;
  return (
    <List
      data={props.rows}
      renderItem={({ item }) => renderCard(item)}
      onEndReached={props.onEndReached}
      ListHeaderComponent={props.header}
      ListEmptyComponent={props.empty}
    />
  );
}
