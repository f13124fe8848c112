import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import Svg, {Circle, Path, Rect} from 'react-native-svg';
import {Card} from '../../../components/Card';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import type {Article} from '../../../models/article';
import {useTheme} from '../../../themes/ThemeProvider';

/** A line that wanders inside a baseline band and ends above it. */
function BaselineIllustration(): ReactElement {
  const {colors} = useTheme();
  return (
    <Svg aria-hidden width="100%" height={64} viewBox="0 0 330 64">
      <Rect
        y={24}
        width={330}
        height={34}
        rx={12}
        fill={colors.accent}
        opacity={0.15}
      />
      <Path
        d="M12 44C28 44 30 32 46 32S66 50 84 50 104 36 122 36 140 45 156 45 174 30 192 30 212 51 232 51 256 38 272 34 296 11 314 11"
        fill="none"
        stroke={colors.accent}
        strokeWidth={3}
        strokeLinecap="round"
      />
      <Circle
        cx={314}
        cy={11}
        r={6}
        fill={colors.card}
        stroke={colors.accent}
        strokeWidth={3}
      />
    </Svg>
  );
}

export function IntroductionCard({
  article,
  onPress,
}: {
  article: Article;
  onPress: () => void;
}): ReactElement {
  const {t} = useTranslation('articles');
  return (
    <Touchable onPress={onPress}>
      <Card variant="tinted">
        <Text variant="captionStrong" tone="accent" className="-mb-2">
          {t('introduction')}
        </Text>
        <Text variant="value">{article.title}</Text>
        <Text tone="muted" className="-mt-1">
          {article.summary}
        </Text>
        <BaselineIllustration />
      </Card>
    </Touchable>
  );
}
