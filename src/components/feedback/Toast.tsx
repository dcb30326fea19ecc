import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useAppStore } from '../../hooks/useAppStore';
import { createStyleHook } from '../../hooks/useAppTheme';
import type { ToastMessage } from '../../stores/FeedbackStore';
import { radius, sizes, spacing } from '../../theme/tokens';
import { EntranceView } from '../EntranceView';
import { Row } from '../Flex';
import { Icon } from '../Icon';
import { Typography } from '../Typography';

const TOAST_KINDS = {
  success: {
    icon: 'checkmark-circle-outline',
    color: 'onPrimary',
    timeoutMs: 2_500,
  },
  error: { icon: 'alert-circle-outline', color: 'onDanger', timeoutMs: 7_000 },
} as const;

export interface ToastProps {
  toast: ToastMessage;
  edge: 'top' | 'bottom';
}

/** A short message that lets touches through and dismisses itself. */
export function Toast({ toast, edge }: ToastProps): ReactNode {
  const { feedback } = useAppStore();
  const styles = useStyles();
  const { icon, color, timeoutMs } = TOAST_KINDS[toast.kind];

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(toast.text);
    const timeoutId = setTimeout(() => feedback.dismissToast(), timeoutMs);
    return () => clearTimeout(timeoutId);
  }, [feedback, toast, timeoutMs]);

  return (
    <EntranceView role="alert" style={[styles.anchor, styles[edge]]}>
      <Row style={[styles.toast, styles[toast.kind]]}>
        <Icon name={icon} color={color} />
        <Typography variant="label" color={color}>
          {toast.text}
        </Typography>
      </Row>
    </EntranceView>
  );
}

const useStyles = createStyleHook(({ colors, screenMargin }) => ({
  anchor: {
    position: 'absolute',
    left: screenMargin,
    right: screenMargin,
    flexDirection: 'row',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  top: { top: spacing.sm },
  bottom: { bottom: spacing.lg },
  toast: {
    flexShrink: 1,
    maxWidth: sizes.dialogWidth,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.control,
  },
  success: { backgroundColor: colors.primary },
  error: { backgroundColor: colors.dangerSurface },
}));
