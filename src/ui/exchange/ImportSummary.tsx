import type { ReactNode } from 'react';
import { View } from 'react-native';

import { formatCount } from '../../core/analysis/analysisText';
import type { ImportResult } from '../../core/exchange/sessionImporter';
import { FormatError, NativeFormatError, type FormatErrorCode } from '../../core/formats/formatError';
import { MAX_DURATION_H, MAX_FILE_BYTES } from '../../core/formats/limits';
import { describeMissingPart } from '../../core/formats/missingParts';
import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { Dialog } from '../components/Dialog';

const UNKNOWN_FORMAT_TEXT = 'Trackside cannot read this file. Export the session as RCZ, CSV, VBO, GPX, NMEA or SRT.';
const EXPORT_AGAIN_TEXT = 'Export it again from the app that recorded it.';

const FAILURE_TEXTS: Partial<Record<FormatErrorCode, string>> = {
  unsupportedDialect: 'This file is from an older DJI camera, which does not say which number is the latitude.',
  invalidContent: `This file is damaged. ${EXPORT_AGAIN_TEXT}`,
  noSamples: 'This file holds no ride. It is empty, or only a planned route.',
  invalidTimes: `The times in this file are missing, rounded or out of order. ${EXPORT_AGAIN_TEXT}`,
  ambiguousNumber: `A number such as 4,120 in this file could mean 4120 or 4.12. ${EXPORT_AGAIN_TEXT}`,
  ambiguousUnit:
    'This file does not say whether its speed is in km/h or mph. Name that column “Speed (km/h)” or “Speed (mph)”.',
  invalidCoordinates: 'The positions in this file are not in decimal degrees. Export it with that setting, or as GPX.',
  tooLarge: `This file is too large. Export one session of up to ${MAX_FILE_BYTES / 1e6} MB and ${MAX_DURATION_H} hours.`,
};

function describeFailure(error: unknown): string {
  if (error instanceof NativeFormatError) return error.advice;
  if (error instanceof FormatError) return FAILURE_TEXTS[error.code] ?? UNKNOWN_FORMAT_TEXT;
  return 'The file could not be read or saved. Free some storage and try again.';
}

/** Empty for a file that needs no explanation. */
function describeResult(result: ImportResult): string {
  if (result.status === 'failed') return describeFailure(result.error);
  return result.status === 'imported' ? result.missingParts.map(describeMissingPart).join(' ') : '';
}

export function ImportSummary({ results, onClose }: { results: ImportResult[]; onClose: () => void }): ReactNode {
  const countResults = (status: ImportResult['status']): number =>
    results.filter((result) => result.status === status).length;
  const importedCount = countResults('imported');
  const totals = [
    ['duplicate', 'ride', 'already in Sessions, and not added again'],
    ['failed', 'file', 'not imported'],
    ['cancelled', 'file', 'skipped because you cancelled'],
  ] as const;
  return (
    <Dialog
      title={importedCount === 0 ? 'Nothing was imported' : `${formatCount(importedCount, 'session')} imported`}
      onDismiss={onClose}
      buttons={<Button variant="filled" label="OK" onPress={onClose} />}
    >
      {totals.map(
        ([status, noun, text]) =>
          countResults(status) > 0 && (
            <AppText key={status}>{`${formatCount(countResults(status), noun)} ${text}.`}</AppText>
          ),
      )}
      {results.map(
        (result, index) =>
          describeResult(result) !== '' && (
            <View key={index}>
              <AppText variant="strong" color={result.status === 'failed' ? 'warning' : 'text'} numberOfLines={2}>
                {result.fileName}
              </AppText>
              <AppText>{describeResult(result)}</AppText>
            </View>
          ),
      )}
    </Dialog>
  );
}
