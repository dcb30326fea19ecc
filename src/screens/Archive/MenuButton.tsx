import { type ComponentProps, type ReactNode, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Row } from '../../components/Flex';
import { Icon } from '../../components/Icon';
import { OptionSheet } from '../../components/OptionSheet';
import { TouchTarget } from '../../components/TouchTarget';
import { Typography } from '../../components/Typography';

/** Shows the selected option, and opens the sheet of all options. */
export function MenuButton<Value>(
  props: Omit<ComponentProps<typeof OptionSheet<Value>>, 'onClose'>,
): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const label = props.options.find(({ value }) => value === props.value)?.label;
  return (
    <View style={styles.container}>
      <TouchTarget
        label={`${label}, ${props.title}`}
        aria-expanded={isOpen}
        onPress={() => {
          Keyboard.dismiss();
          setIsOpen(true);
        }}
      >
        <Row gap="xs">
          <Typography variant="label" numberOfLines={1}>
            {label}
          </Typography>
          <Icon name="chevron-down" size="small" />
        </Row>
      </TouchTarget>
      {isOpen && <OptionSheet {...props} onClose={() => setIsOpen(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({ container: { flexShrink: 1 } });
