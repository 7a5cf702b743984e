import { SegmentedMessage } from 'sms-segments-calculator';

import { fillPlaceholders, type PlaceholderValues } from './placeholder';

/** Segmenting is slow and a mailing can have thousands of texts, so only non-ASCII is checked. */
function isUnicodeText(messageText: string): boolean {
  const otherCharacters = [...new Set(messageText.replace(/\p{ASCII}/gu, ''))].join('');
  return otherCharacters !== '' && new SegmentedMessage(otherCharacters).encodingName === 'UCS-2';
}

/** Returns the shortest and the longest of `texts`. */
function listExtremeTexts(texts: string[]): string[] {
  const sortedTexts = [...texts].sort((first, second) => first.length - second.length);
  return [...sortedTexts.slice(0, 1), ...sortedTexts.slice(-1)];
}

/**
 * "1 SMS", "2 SMS each" or "1–2 SMS each", after the placeholders are filled. A name outside the
 * SMS alphabet shortens every segment, so those recipients are measured apart from the others.
 */
export function describeSmsCount(template: string, recipientValues: PlaceholderValues[]): string {
  const plainTexts: string[] = [];
  const unicodeTexts: string[] = [];
  for (const values of recipientValues) {
    const messageText = fillPlaceholders(template, values);
    if (isUnicodeText(messageText)) unicodeTexts.push(messageText);
    else plainTexts.push(messageText);
  }

  const segmentCounts = [plainTexts, unicodeTexts]
    .flatMap(listExtremeTexts)
    .map((messageText) => new SegmentedMessage(messageText).segmentsCount);
  const countText = [...new Set([Math.min(...segmentCounts), Math.max(...segmentCounts)])].join(
    '–',
  );
  return `${countText} SMS${recipientValues.length > 1 ? ' each' : ''}`;
}
