import { questionStrings } from '../../i18n/questions';
import { AppText } from '../AppText';
import { Column } from '../Layout';

/** `descriptions` are those of levels 1 to 5. A blank one is left out. */
export function LevelDescriptionList({ descriptions }) {
  return (
    <Column gap="sm">
      {descriptions.map(
        (description, index) =>
          description !== '' && (
            <Column key={index} gap="none">
              <AppText variant="captionStrong">{questionStrings.formatLevel(index + 1)}</AppText>
              <AppText variant="caption" color="textSecondary">
                {description}
              </AppText>
            </Column>
          ),
      )}
    </Column>
  );
}
