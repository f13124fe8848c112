import {useMemo, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {encodePolyline} from '../../../common/geometry/polyline';
import {Button} from '../../components/Button';
import {Dialog} from '../../components/Dialog';
import {RadioRow} from '../../components/ListRow';
import {RouteThumbnail} from '../../components/RouteThumbnail';
import {Text} from '../../components/Text';
import {useFormatter} from '../../hooks/useFormatter';
import {toText} from '../../lib/format/quantity';
import type {GpxPart} from '../../lib/gpx/readGpxParts';

const PAGE_SIZE = 4;

function PartThumbnail({part}: {part: GpxPart}): ReactElement {
  return (
    <RouteThumbnail
      polyline={useMemo(() => encodePolyline(part.points), [part])}
    />
  );
}

interface GpxPartDialogProps {
  /** Longest first. */
  parts: GpxPart[];
  isBusy: boolean;
  onImport: (part: GpxPart) => void;
  onClose: () => void;
}

export function GpxPartDialog({
  parts,
  isBusy,
  onImport,
  onClose,
}: GpxPartDialogProps): ReactElement {
  const {t} = useTranslation('gpx');
  const {formatNearbyDistance} = useFormatter();
  const [selectedIndex, setSelectedIndex] = useState(0);
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  return (
    <Dialog title={t('parts.title')} onClose={onClose}>
      <Text tone="muted">{t('parts.body', {partCount: parts.length})}</Text>
      <View role="radiogroup">
        {parts.slice(0, visibleCount).map((part, index) => {
          const distance = toText(formatNearbyDistance(part.distanceM));
          return (
            <RadioRow
              key={index}
              leading={<PartThumbnail part={part} />}
              title={part.name}
              subtitle={index === 0 ? t('parts.longest', {distance}) : distance}
              isSelected={index === selectedIndex}
              onPress={() => setSelectedIndex(index)}
            />
          );
        })}
        {visibleCount < parts.length && (
          <Button
            variant="plain"
            label={t('parts.showMore')}
            onPress={() => setVisibleCount(2 * visibleCount)}
          />
        )}
      </View>
      <Button
        label={t('parts.import')}
        isLoading={isBusy}
        onPress={() => onImport(parts[selectedIndex])}
      />
    </Dialog>
  );
}
