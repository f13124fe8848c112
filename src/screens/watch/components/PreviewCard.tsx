import type {ComponentProps, ReactElement} from 'react';
import {useWindowDimensions} from 'react-native';
import {Card} from '../../../components/Card';
import {WatchPreview} from './WatchPreview';

const MAX_WIDTH = 180;
/** Leaves the first controls in view on a small phone. */
const WIDTH_PER_WINDOW_HEIGHT = 0.22;

export function PreviewCard(
  props: Omit<ComponentProps<typeof WatchPreview>, 'width'>,
): ReactElement {
  const {height} = useWindowDimensions();
  return (
    <Card variant="tinted" className="items-center">
      <WatchPreview
        {...props}
        width={Math.min(MAX_WIDTH, height * WIDTH_PER_WINDOW_HEIGHT)}
      />
    </Card>
  );
}
