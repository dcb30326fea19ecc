import { type ComponentProps, type ReactNode, useState } from 'react';
import { Keyboard } from 'react-native';
import { Column } from '../Flex';
import { Icon, type IconName } from '../Icon';
import { TouchTarget } from '../TouchTarget';
import { Typography } from '../Typography';
import { FieldFrame, useFieldBoxStyle } from './FieldFrame';

interface SelectFieldProps extends ComponentProps<typeof FieldFrame> {
  label: string;
  /** Empty when nothing is chosen. */
  valueText: string;
  renderPicker: (closePicker: () => void) => ReactNode;
  placeholder?: string;
  icon?: IconName;
  isDisabled?: boolean;
}

/** A field that shows its value and opens a picker when pressed. */
export function SelectField({
  valueText,
  renderPicker,
  placeholder = 'Choose',
  icon = 'chevron-down',
  isDisabled = false,
  ...frameProps
}: SelectFieldProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const validity = frameProps.error === undefined ? 'idle' : 'invalid';
  const boxStyle = useFieldBoxStyle(isDisabled ? 'disabled' : validity);
  const displayedText = valueText || placeholder;

  return (
    <>
      <FieldFrame {...frameProps}>
        <TouchTarget
          label={`${frameProps.label}, ${displayedText}`}
          aria-expanded={isOpen}
          disabled={isDisabled}
          onPress={() => {
            Keyboard.dismiss();
            setIsOpen(true);
          }}
          style={boxStyle}
        >
          <Column fill>
            <Typography
              numberOfLines={2}
              color={valueText ? 'textPrimary' : 'textSecondary'}
            >
              {displayedText}
            </Typography>
          </Column>
          <Icon name={isDisabled ? 'lock-closed-outline' : icon} />
        </TouchTarget>
      </FieldFrame>
      {isOpen && renderPicker(() => setIsOpen(false))}
    </>
  );
}
