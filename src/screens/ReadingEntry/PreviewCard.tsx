import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { Row } from '../../components/Flex';
import { LabelledValue } from '../../components/LabelledValue';
import { Notice } from '../../components/Notice';
import { RiskChip } from '../../components/RiskChip';
import { ImplausibleIncreaseNotice } from '../../components/wearNotices';
import { getDisplayState } from '../../data/lifeLabels';
import type { DieSnapshot } from '../../domain/dieLife';
import type { ReadingFormValues } from '../../domain/forms/readingForm';
import { useReadingPreview } from '../../hooks/useReadingPreview';
import { spacing } from '../../theme/tokens';
import { formatCount, formatInteger } from '../../utils/numberFormat';

interface PreviewCardProps {
  snapshot: DieSnapshot;
  values: ReadingFormValues;
}

/** The strokes added, the strokes left and the risk while the user types. */
export const PreviewCard = observer(function PreviewCard({
  snapshot,
  values,
}: PreviewCardProps): ReactNode {
  const { preview, isLower } = useReadingPreview(snapshot, values);
  if (isLower) {
    return (
      <Notice
        tone="neutral"
        icon="arrow-down-outline"
        title="Lower than the last reading"
        message="Saving it asks about a rollover."
      />
    );
  }
  return (
    <>
      <Card style={styles.card}>
        <Row wrap justify="space-between">
          <Row wrap gap="xl" style={styles.figures}>
            <LabelledValue
              label="Adds"
              variant="bodyStrong"
              value={
                preview
                  ? formatCount(preview.addedStrokes, 'stroke')
                  : undefined
              }
            />
            <LabelledValue
              label="Leaves"
              variant="bodyStrong"
              value={
                preview ? formatInteger(preview.life.remaining) : undefined
              }
            />
          </Row>
          {preview && <RiskChip state={getDisplayState(preview.life)} />}
        </Row>
      </Card>
      <ImplausibleIncreaseNotice preview={preview} />
    </>
  );
});

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.md },
  figures: { flexShrink: 1 },
});
