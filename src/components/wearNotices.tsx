// Warnings that do not block saving.
import type { ReactNode } from 'react';
import type { ReadingPreview } from '../domain/readingRules';
import { isOverloaded, type WearConditions } from '../domain/wearFactors';
import { formatCount, formatDecimal } from '../utils/numberFormat';
import { Notice } from './Notice';

export function OverloadNotice({
  tonnage,
  ratedTonnage,
}: Pick<WearConditions, 'tonnage' | 'ratedTonnage'>): ReactNode {
  return (
    isOverloaded(tonnage, ratedTonnage) && (
      <Notice
        tone="warning"
        title="Overload"
        message={`${formatDecimal(tonnage)} t is more than 120% of the rated ${formatDecimal(ratedTonnage)} t. The die may break before it wears out.`}
      />
    )
  );
}

export function ImplausibleIncreaseNotice({
  preview,
}: {
  preview: ReadingPreview | null;
}): ReactNode {
  return (
    preview?.isImplausible && (
      <Notice
        tone="warning"
        title="Check the digits"
        message={`${formatCount(preview.addedStrokes, 'stroke')} is more than this station can have run in that time.`}
      />
    )
  );
}
