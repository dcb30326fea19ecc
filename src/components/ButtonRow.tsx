import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from './Flex';

/** Gives each of its buttons the same width. */
export function ButtonRow({ children }: PropsWithChildren): ReactNode {
  return (
    <Row gap="md">
      {Children.map(
        children,
        (button) => button && <View style={styles.cell}>{button}</View>,
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ cell: { flex: 1 } });
