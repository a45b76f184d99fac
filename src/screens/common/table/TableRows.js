import { memo } from 'react';
import { Platform, Pressable, StyleSheet } from 'react-native';
import { Icon } from '../../../components/common/Icon.js';
import { View } from '../../../components/common/primitives';
import { Text } from '../../../components/common/Text.js';
import { Touchable } from '../../../components/common/Touchable.js';
import { useTranslation } from '../../../locales/useTranslation.js';
import { colors, size, space, tones } from '../../../styles/theme.js';
import { fitName } from '../../../utils/fitName.js';
import { CellEditor } from './CellEditor.js';
import { canEdit, nextSort } from './columns.js';

// Android knows only the roles of a plain table.
const CELL_ROLE = Platform.OS === 'web' ? 'gridcell' : 'cell';
const SHORT_TEXT = 20;

const widthOf = ({ width }) => (width ? { width } : styles.shared);
const contentOf = ({ numeric }) => [styles.content, numeric && styles.numeric];

function Tick({ role = CELL_ROLE, label, checked, onPress }) {
  const icon = { true: 'checkbox', false: 'square-outline', mixed: 'remove-circle' }[checked];
  return (
    <View role={role}>
      <Touchable
        role="checkbox"
        tabIndex={-1}
        label={label}
        aria-checked={checked}
        onPress={onPress}
        style={styles.tick}
      >
        <Icon name={icon} size={20} tone={checked ? 'primary' : 'muted'} />
      </Touchable>
    </View>
  );
}

function Heading({ column, sort, onSort }) {
  const order = sort?.key === column.key ? (sort.descending ? 'descending' : 'ascending') : undefined;
  const title = (
    <Text variant="label" tone={order ? 'primary' : 'neutral'} numberOfLines={1} style={styles.words}>
      {column.title}
    </Text>
  );
  return (
    <View role="columnheader" aria-sort={order} style={widthOf(column)}>
      {column.sortBy || column.sortable ? (
        <Touchable onPress={() => onSort(nextSort(sort, column))} style={contentOf(column)}>
          {title}
          {order && <Icon name={sort.descending ? 'arrow-down' : 'arrow-up'} size={14} tone="primary" />}
        </Touchable>
      ) : (
        <View style={contentOf(column)}>{title}</View>
      )}
    </View>
  );
}

// `allPicked` is true, false or 'mixed', or undefined where rows can't be picked.
export function HeadingRow({ columns, height, sort, onSort, allPicked, onPickAll }) {
  const { t } = useTranslation();
  return (
    <View role="row" aria-rowindex={1} style={[styles.row, styles.headings, { height }]}>
      {allPicked !== undefined && (
        <Tick role="columnheader" label={t('table.pickAll')} checked={allPicked} onPress={onPickAll} />
      )}
      {columns.map((column) => (
        <Heading key={column.key} column={column} sort={sort} onSort={onSort} />
      ))}
    </View>
  );
}

// A long name gives way in its middle, so that its pack size stays.
function Words({ text, tone }) {
  const [before, packSize, after] = text?.length > SHORT_TEXT ? fitName(text, Infinity) : [];
  const keepsSize = Boolean(packSize) && !after;
  return (
    <>
      <Text variant="caption" tone={tone} numberOfLines={1} style={styles.words}>
        {keepsSize ? before : text}
      </Text>
      {keepsSize && (
        <Text variant="caption" tone={tone} style={styles.whole}>
          {packSize}
        </Text>
      )}
    </>
  );
}

function Cell({ row, name, column, isChosen, onEdit }) {
  const { t } = useTranslation();
  const value = column.text?.(row);
  const shown = column.render?.(row) ?? <Words text={value} tone={column.tone?.(row)} />;
  if (!canEdit(column, row)) return <View style={contentOf(column)}>{shown}</View>;
  return (
    <Touchable
      tabIndex={-1}
      label={t('table.change', { column: column.title, name, value })}
      onPress={() => onEdit(row, column.key)}
      style={contentOf(column)}
    >
      {shown}
      {isChosen && <Icon name="pencil" size={12} tone="primary" />}
    </Touchable>
  );
}

// Not a Touchable, since a browser's button can't hold the cells' own.
function PressableRow({ onPress, onDoublePress, ...props }) {
  if (Platform.OS === 'web') return <View {...props} onClick={onPress} onDoubleClick={onDoublePress} />;
  return <Pressable {...props} accessible={false} onPress={onPress} onLongPress={onDoublePress} />;
}

export const TableRow = memo(function TableRow({ id, row, at, columns, height, actions, ...state }) {
  const { t } = useTranslation();
  const { isChosen, isPicked, editedKey } = state;
  const name = columns[0].text?.(row);
  return (
    <PressableRow
      id={id}
      role="row"
      aria-rowindex={at + 2}
      aria-selected={isChosen}
      onPress={() => actions.press(row)}
      onDoublePress={({ target }) => target?.closest?.('button, input') || actions.open(row)}
      style={[styles.row, isPicked && styles.picked, isChosen && styles.chosen, { height }]}
    >
      {isPicked !== undefined && (
        <Tick
          label={t('table.pick', { name })}
          checked={isPicked}
          onPress={(event) => actions.pick(row, event?.shiftKey)}
        />
      )}
      {columns.map((column) => (
        <View key={column.key} role={CELL_ROLE} style={widthOf(column)}>
          {column.key === editedKey ? (
            <CellEditor row={row} column={column} onDone={actions.finishEdit} />
          ) : (
            <Cell row={row} name={name} column={column} isChosen={isChosen} onEdit={actions.edit} />
          )}
        </View>
      ))}
    </PressableRow>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    paddingHorizontal: space.sm,
    borderBottomWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.surface,
    cursor: 'pointer',
  },
  headings: { borderTopWidth: 1, backgroundColor: colors.fill, cursor: 'auto' },
  picked: { backgroundColor: colors.fill },
  chosen: { backgroundColor: tones.primary.tint, boxShadow: `inset 3px 0 0 ${tones.primary.main}` },
  shared: { flex: 1 },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
  },
  numeric: { flexDirection: 'row-reverse' },
  words: { flexShrink: 1, fontVariant: ['tabular-nums'] },
  whole: { flexShrink: 0 },
  tick: { flex: 1, width: size.row, alignItems: 'center', justifyContent: 'center' },
});
