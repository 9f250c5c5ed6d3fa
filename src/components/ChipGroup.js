import { memo, useCallback, useRef } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';

import { AppText } from './AppText';
import { FieldFrame } from './FieldFrame';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Touchable } from './Touchable';
import { MIN_TARGET_SIZE, SPACE } from '../constants/designTokens';
import { useFontScale } from '../hooks/useFontScale';
import { useStyles } from '../hooks/useStyles';

/** A selected chip is outlined in a form, and filled with `isFilter`. */
export function Chip({
  label,
  icon,
  trailingIcon,
  isSelected = false,
  isFilter = false,
  ...touchableProps
}) {
  const styles = useStyles(createStyles);
  const hasLargeText = useFontScale() > 1;
  const selectedColor = isFilter ? 'onFill' : 'accent';
  const selectedStyle = isFilter ? styles.selectedFilter : styles.selectedChoice;
  const color = isSelected ? selectedColor : 'textSecondary';

  return (
    <Touchable
      aria-label={label}
      style={[styles.chip, hasLargeText && styles.wideChip, isSelected && selectedStyle]}
      {...touchableProps}
    >
      {icon && <Icon name={icon} size={16} color={color} />}
      <AppText variant="label" color={color} numberOfLines={1}>
        {label}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} size={16} color={color} />}
    </Touchable>
  );
}

/** A line of chips that scrolls to the page's edges, or with `wrap` breaks into several lines. */
export function ChipRow({ ref, wrap = false, children }) {
  const styles = useStyles(createStyles);
  if (wrap) return <Row wrap>{children}</Row>;

  return (
    <ScrollView
      ref={ref}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.scrollContent}
    >
      {children}
    </ScrollView>
  );
}

/** Chooses one of `options`, each `{ value, label }`. `leading` and `trailing` take more chips. */
export function ChipGroup({
  label,
  hint,
  error,
  options,
  value,
  onChange,
  isFilter,
  wrap,
  leading,
  trailing,
}) {
  const scrollViewRef = useRef(null);
  const windowWidth = useWindowDimensions().width;

  const scrollChipIntoView = useCallback(
    ({ nativeEvent: { layout } }) => {
      if (layout.x + layout.width <= windowWidth) return;
      scrollViewRef.current?.scrollTo({
        x: layout.x - (windowWidth - layout.width) / 2,
        animated: false,
      });
    },
    [windowWidth],
  );

  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <ChipRow ref={scrollViewRef} wrap={wrap}>
        {leading}
        {options.map((option) => (
          <OptionChip
            key={String(option.value)}
            value={option.value}
            label={option.label}
            icon={option.icon}
            isSelected={option.value === value}
            isFilter={isFilter}
            onLayout={option.value === value ? scrollChipIntoView : undefined}
            onChoose={onChange}
          />
        ))}
        {trailing}
      </ChipRow>
    </FieldFrame>
  );
}

const OptionChip = memo(function OptionChip({ value, isSelected, onChoose, ...chipProps }) {
  return (
    <Chip
      role="radio"
      aria-checked={isSelected}
      isSelected={isSelected}
      onPress={() => onChoose(value)}
      {...chipProps}
    />
  );
});

const createStyles = ({ colors, tones }) => ({
  scrollView: { flexGrow: 0, marginHorizontal: -SPACE.lg },
  scrollContent: { gap: SPACE.sm, paddingHorizontal: SPACE.lg },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    maxWidth: 288,
    paddingHorizontal: 14,
    paddingVertical: SPACE.xs,
    // Not RADIUS.full, whose curve would cut into a label of two lines.
    borderRadius: MIN_TARGET_SIZE / 2,
    borderWidth: 1.5,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  wideChip: { flexShrink: 1, maxWidth: 340 },
  selectedChoice: { borderColor: tones.accent.text, backgroundColor: tones.accent.tint },
  selectedFilter: { borderColor: colors.buttonFill, backgroundColor: colors.buttonFill },
});
