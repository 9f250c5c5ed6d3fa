import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { renderComponent } from '../../../tests/support/renderComponent';
import { AppText } from '../AppText';
import { BottomSheet } from '../BottomSheet';

function renderAtFontScale(fontScale, element) {
  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } });
  renderComponent(element);
}

test.each([
  { fontScale: 0.8, variant: 'body', expectedLimit: 1 },
  { fontScale: 1.5, variant: 'body', expectedLimit: 1.5 },
  { fontScale: 3.5, variant: 'body', expectedLimit: 2 },
  { fontScale: 2, variant: 'tabTitle', expectedLimit: 1.4 },
])(
  'at font scale $fontScale, $variant text is at most $expectedLimit times its size',
  ({ fontScale, variant, expectedLimit }) => {
    renderAtFontScale(fontScale, <AppText variant={variant}>Wards</AppText>);

    expect(screen.getByText('Wards')).toHaveProp('maxFontSizeMultiplier', expectedLimit);
  },
);

test('a header grows less than the content under it', () => {
  renderAtFontScale(
    2,
    <BottomSheet title="Rotation">
      <AppText>Wards</AppText>
    </BottomSheet>,
  );

  expect(screen.getByText('Rotation')).toHaveProp('maxFontSizeMultiplier', 1.3);
  expect(screen.getByText('Wards')).toHaveProp('maxFontSizeMultiplier', 2);
});

test('text of twice the size gets twice the lines before it is cut off', () => {
  renderAtFontScale(2, <AppText numberOfLines={2}>Wards</AppText>);

  expect(screen.getByText('Wards')).toHaveProp('numberOfLines', 4);
});
