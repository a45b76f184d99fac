import { Children } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Row } from '../common/Layout.js';

// Cards under one another, or when `wide`, dealt into two columns.
export function CardColumns({ wide, children }) {
  if (!wide) return <Column>{children}</Column>;
  const cards = Children.toArray(children);
  return (
    <Row gap="md" style={styles.columns}>
      {[0, 1].map((side) => (
        <Column grow key={side}>
          {cards.filter((_, at) => at % 2 === side)}
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  columns: { alignItems: 'flex-start' },
});
