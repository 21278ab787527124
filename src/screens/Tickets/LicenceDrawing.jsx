import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { G, Rect, Text } from 'react-native-svg';

import tokens from '../../constants/tokens.json';
import { useAppearance } from '../../context/AppearanceContext';

const BARCODE_BAR_WIDTHS = [2, 4, 1, 3, 2, 5, 1, 2, 4, 2, 1, 5, 3, 1, 4, 2];
const TEXT_LINE_WIDTHS = [104, 84, 96];

/** A sketch of the back of a licence, with the two optional details highlighted. */
export function LicenceDrawing() {
  const { t } = useTranslation();
  const { colors } = useAppearance();
  const { fontFamily } = tokens.typography.label;
  const highlights = [
    { y: 18, label: t('fields.controlNo'), sample: '0123456789' },
    { y: 78, label: t('fields.originalIssueDate'), sample: 'YYYY-MM-DD' },
  ];

  return (
    <View
      accessible
      role="img"
      aria-label={t('licence.drawing')}
      className="aspect-[300/146] w-full"
    >
      <Svg width="100%" height="100%" viewBox="0 0 300 146">
        <Rect
          x={1}
          y={1}
          width={298}
          height={144}
          rx={14}
          fill={colors.surface}
          stroke={colors.border}
          strokeWidth={2}
        />
        {TEXT_LINE_WIDTHS.map((width, index) => (
          <Rect
            key={width}
            x={18}
            y={22 + index * 16}
            width={width}
            height={7}
            rx={3.5}
            fill={colors.border}
          />
        ))}
        {BARCODE_BAR_WIDTHS.map((width, index) => (
          <Rect
            key={index}
            x={18 + index * 6.8}
            y={86}
            width={width}
            height={40}
            fill={colors.inputBorder}
          />
        ))}
        {highlights.map(({ y, label, sample }) => (
          <G key={label}>
            <Rect
              x={144}
              y={y}
              width={140}
              height={50}
              rx={9}
              fill={colors.validFill}
              stroke={colors.validText}
              strokeWidth={1.5}
            />
            <Text x={155} y={y + 20} fontFamily={fontFamily} fontSize={11} fill={colors.validText}>
              {label}
            </Text>
            <Text x={155} y={y + 38} fontFamily={fontFamily} fontSize={14} fill={colors.text}>
              {sample}
            </Text>
          </G>
        ))}
      </Svg>
    </View>
  );
}
