import { useDeferredValue, useId, useMemo, useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { KeyHint } from '../../../components/common/KeyHint.js';
import { Row } from '../../../components/common/Layout.js';
import { List } from '../../../components/common/List.js';
import { View } from '../../../components/common/primitives';
import { Text } from '../../../components/common/Text.js';
import { runShortcut, useKeys } from '../../../hooks/scanner/useKeys.js';
import { useTranslation } from '../../../locales/useTranslation.js';
import { colors, HAS_MOUSE, size, space, TEXT_SCALE, tones } from '../../../styles/theme.js';
import { PaneContext } from '../Screen.js';
import { columnsThatFit, sortRows } from './columns.js';
import { HeadingRow, TableRow } from './TableRows.js';
import { useTable } from './useTable.js';

const NO_ROWS = [];
const HEADINGS = [0];
const PAGE_ROWS = 10;

// A saved cell may change its row's place. The rows keep theirs until the editing ends, so that Enter goes down the list.
function inOrderOf(held, rows) {
  if (!held) return rows;
  const byId = new Map(rows.map((row) => [row.id, row]));
  return held.map((row) => byId.get(row.id) ?? row);
}

function Keys({ hints }) {
  return (
    <Row gap="lg" style={styles.keys}>
      {hints.filter(Boolean).map(([keys, label]) => (
        <Row key={keys} gap="xs">
          <KeyHint keys={keys} />
          <Text variant="small" tone="muted">
            {label}
          </Text>
        </Row>
      ))}
    </Row>
  );
}

// RecordList's form on a wide window.
export function Table({ label, header, empty, renderDetail, picked, onPick, onOpen, ...props }) {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const height = Math.round(size.row * Math.min(TEXT_SCALE, 1.25));
  const paneWidth = renderDetail ? Math.min(size.pane, Math.round(width * 0.38)) : 0;
  const room = width - size.rail - paneWidth - space.xxl - (picked ? size.row : 0);
  const columns = useMemo(() => columnsThatFit(props.columns, room), [props.columns, room]);

  const [ownSort, setOwnSort] = useState(null);
  const { sort = ownSort, onSort = setOwnSort } = props;
  const [heldOrder, holdOrder] = useState(null);
  const rows = useMemo(
    () => inOrderOf(heldOrder, sortRows(props.rows ?? NO_ROWS, props.columns, sort)),
    [heldOrder, props.rows, props.columns, sort],
  );

  const chosenId = useId();
  const list = useRef(null);
  const pane = useRef(null);
  const view = useRef({ top: 0, height: 0 });
  const grid = () => list.current?.getScrollableNode();

  function reveal(at) {
    const { top, height: seen } = view.current;
    const offset = Math.min(at * height, Math.max(top, (at + 2) * height - seen));
    view.current.top = offset;
    list.current.scrollToOffset({ offset, animated: false });
  }

  const focus = () => grid()?.focus?.();
  const table = useTable({ rows, columns, picked, onPick, onOpen, hasDetail: paneWidth > 0, reveal, focus });
  const { at, chosen, editedKey, moveTo, actions } = table;
  if (Boolean(editedKey) !== Boolean(heldOrder)) holdOrder(editedKey ? rows : null);
  const isEditable = columns.some((column) => column.edit);
  // A held arrow key runs down the rows without waiting for each one's detail.
  const detailed = useDeferredValue(chosen);

  useKeys((press) => {
    const focused = globalThis.document?.activeElement;
    if (!focused || !chosen || editedKey || (press.inField && pane.current?.contains(focused))) return false;
    const onControl = press.onControl && focused !== grid();
    const go = press.shiftKey && picked ? table.pickTo : moveTo;
    const shortcuts = {
      ArrowDown: () => go(at + 1),
      ArrowUp: () => go(at - 1),
      PageDown: () => go(at + PAGE_ROWS),
      PageUp: () => go(at - PAGE_ROWS),
      Enter: !onControl && onOpen && (() => onOpen(chosen)),
      F2: isEditable && table.editChosen,
      ...(!press.inField && {
        Home: () => go(0),
        End: () => go(rows.length - 1),
        Escape: picked?.size > 0 && (() => onPick(new Set())),
        ' ': picked && !onControl && (() => actions.pick(chosen)),
        'Ctrl+a': picked && table.pickAll,
      }),
    };
    return runShortcut(shortcuts, press);
  });

  const renderRow = ({ item, index }) => (
    <TableRow
      id={item === chosen ? chosenId : undefined}
      row={item}
      at={index}
      columns={columns}
      height={height}
      actions={actions}
      isChosen={item === chosen}
      isPicked={picked?.has(item.id)}
      editedKey={item === chosen ? editedKey : undefined}
    />
  );
  const headings = (
    <HeadingRow
      columns={columns}
      height={height}
      sort={sort}
      onSort={onSort}
      allPicked={table.allPicked}
      onPickAll={table.pickAll}
    />
  );
  const hints = [
    ['↑ ↓', t('table.move')],
    onOpen && ['Enter', t('table.open')],
    isEditable && ['F2', t('common.edit')],
    picked && ['Space', t('common.choose')],
  ];

  return (
    <View style={styles.sides}>
      <View style={styles.main}>
        {header}
        {chosen ? (
          <List
            ref={list}
            role="grid"
            tabIndex={0}
            aria-label={label}
            aria-rowcount={rows.length + 1}
            aria-activedescendant={chosenId}
            data={rows}
            renderItem={renderRow}
            getItemLayout={(_, index) => ({ index, length: height, offset: (index + 1) * height })}
            initialNumToRender={16}
            ListHeaderComponent={headings}
            stickyHeaderIndices={HEADINGS}
            onEndReached={props.onEndReached}
            onLayout={({ nativeEvent }) => (view.current.height = nativeEvent.layout.height)}
            onScroll={({ nativeEvent }) => (view.current.top = nativeEvent.contentOffset.y)}
            style={styles.grid}
          />
        ) : (
          <View style={styles.main}>{empty}</View>
        )}
        {picked?.size > 0 && props.pickedActions ? (
          <Row wrap style={styles.picked}>
            {props.pickedActions}
          </Row>
        ) : (
          HAS_MOUSE && chosen && <Keys hints={hints} />
        )}
      </View>
      {renderDetail && (
        <View ref={pane} testID="detailPane" style={[styles.pane, { width: paneWidth }]}>
          {chosen && detailed && (
            <PaneContext key={detailed.id} value>
              {renderDetail(detailed)}
            </PaneContext>
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  sides: { flex: 1, flexDirection: 'row' },
  main: { flex: 1 },
  grid: { backgroundColor: colors.surface },
  pane: { borderLeftWidth: 1, borderColor: colors.hairline },
  keys: {
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderTopWidth: 1,
    borderColor: colors.hairline,
  },
  picked: {
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderTopWidth: 1,
    borderColor: tones.primary.border,
    backgroundColor: tones.primary.tint,
  },
});
