import type {ReactElement} from 'react';
import {Text} from './Text';

/** Names the card below it. */
export function SectionTitle({children}: {children: string}): ReactElement {
  return (
    <Text
      role="heading"
      variant="captionStrong"
      tone="muted"
      className="-mb-1 px-4 pt-2">
      {children}
    </Text>
  );
}

/** Explains the card above it. */
export function SectionFootnote({children}: {children: string}): ReactElement {
  return (
    <Text variant="caption" tone="muted" className="px-4">
      {children}
    </Text>
  );
}
