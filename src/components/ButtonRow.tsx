import {
  Children,
  cloneElement,
  isValidElement,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { StyleSheet, type ViewProps } from 'react-native';
import { Row } from './Flex';

/** Gives each of its buttons the same width and height. */
export function ButtonRow({ children }: PropsWithChildren): ReactNode {
  return (
    <Row gap="md" align="stretch">
      {Children.map(
        children,
        (button) =>
          isValidElement<ViewProps>(button) &&
          cloneElement(button, { style: styles.cell }),
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ cell: { flex: 1 } });
