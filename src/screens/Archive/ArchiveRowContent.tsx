import type { ReactNode } from 'react';
import { View } from 'react-native';
import { DieTableHeader, DieTableRow } from '../../components/DieTable';
import { Column, Row } from '../../components/Flex';
import { LifeBar } from '../../components/LifeBar';
import {
  LastReading,
  ReadingWarning,
  RunOutEstimate,
  WindowLabel,
} from '../../components/LifeText';
import { RiskChip } from '../../components/RiskChip';
import { SecondaryText, Typography } from '../../components/Typography';
import type { ArchiveEntry } from '../../domain/archiveEntries';
import { createStyleHook, useAppTheme } from '../../hooks/useAppTheme';
import { spacing } from '../../theme/tokens';
import { joinDetails } from '../../utils/text';
import type { EntryTexts } from './formatEntry';

const COLUMN_TITLES = {
  die: 'Die',
  state: 'State',
  life: 'Life used',
  figure: 'Left or achieved',
  window: 'Window or reason',
  detail: 'Last reading or retired',
};

export function ArchiveTableHeader(): ReactNode {
  return <DieTableHeader titles={COLUMN_TITLES} />;
}

/** A die as two lines on a phone, and as columns on a tablet. */
export function ArchiveRowContent({
  entry,
  texts,
}: {
  entry: ArchiveEntry;
  texts: EntryTexts;
}): ReactNode {
  const { isWide, isExtraWide } = useAppTheme();
  const styles = useStyles();
  const { state, usedPct, description, details } = texts;
  const snapshot = entry.state === 'retired' ? undefined : entry.snapshot;
  const figure = (
    <Typography
      variant={isWide ? 'dieCode' : 'bodyStrong'}
      style={styles.noShrink}
    >
      {texts.figure} <SecondaryText>{texts.figureLabel}</SecondaryText>
    </Typography>
  );
  const wornOutWarning = snapshot?.life.mayBeWornOut && (
    <RunOutEstimate life={snapshot.life} />
  );

  if (isWide) {
    return (
      <DieTableRow
        code={entry.die.code}
        description={description}
        state={state}
        usedPct={usedPct}
        figure={
          <>
            {figure}
            {snapshot && !isExtraWide && (
              <SecondaryText>{details[0]}</SecondaryText>
            )}
          </>
        }
        window={
          snapshot ? (
            <>
              <WindowLabel life={snapshot.life} variant="bodyStrong" />
              {wornOutWarning}
            </>
          ) : (
            <Typography>{details[0]}</Typography>
          )
        }
        detail={
          snapshot ? (
            <LastReading snapshot={snapshot} />
          ) : (
            <Typography>{details[1]}</Typography>
          )
        }
      />
    );
  }

  return (
    <Column gap="xs" style={styles.content}>
      <View style={styles.line}>
        <Row wrap style={styles.identity}>
          <Typography variant="dieCode">{entry.die.code}</Typography>
          <RiskChip state={state} />
        </Row>
        {figure}
      </View>
      <View style={styles.line}>
        <SecondaryText numberOfLines={2}>{description}</SecondaryText>
        <SecondaryText style={styles.noShrink}>
          {joinDetails(...details)}
        </SecondaryText>
      </View>
      <View style={styles.bar}>
        <LifeBar pct={usedPct} state={state} size="thin" />
      </View>
      {snapshot && (
        <ReadingWarning
          life={snapshot.life}
          takenAt={snapshot.readings.at(-1)?.takenAt}
        />
      )}
      {wornOutWarning}
    </Column>
  );
}

const useStyles = createStyleHook(({ isNarrow }) => ({
  content: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  line: isNarrow
    ? { gap: spacing.xxs }
    : {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'space-between',
        gap: spacing.sm,
      },
  identity: { flexShrink: 1 },
  noShrink: { flexShrink: 0 },
  bar: { paddingVertical: spacing.xxs },
}));
