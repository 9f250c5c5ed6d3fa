import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { questionStrings } from '../../i18n/questions';
import { buildOptions } from '../../utils/collections';
import { Button } from '../Button';
import { Inset } from '../Card';
import { ChipGroup } from '../ChipGroup';
import { ChoiceGroup } from '../ChoiceGroup';
import { Column } from '../Layout';
import { LevelDescriptionList } from './LevelDescriptionList';

function buildLevelOption(level) {
  return { value: level, label: String(level), spokenLabel: questionStrings.formatLevel(level) };
}

const WHOLE_LEVEL_OPTIONS = [1, 2, 3, 4, 5].map(buildLevelOption);
const HALF_LEVEL_OPTIONS = [1.5, 2.5, 3.5, 4.5].map(buildLevelOption);
const NAMED_LEVEL_OPTIONS = buildOptions(questionStrings.namedLevels);

export function describeLevel(question, level) {
  if (typeof level !== 'number') return undefined;
  if (!Number.isInteger(level)) return questionStrings.formatBetweenLevels(level);
  return question.subcompetency?.levelDescriptions[level - 1];
}

export function MilestoneInput({ question, value, onChange }) {
  const levelDescriptions = question.subcompetency?.levelDescriptions ?? [];
  const selectedDescription = describeLevel(question, value);
  const wholeLevelOptions = WHOLE_LEVEL_OPTIONS.map((option) => ({
    ...option,
    spokenHint: describeLevel(question, option.value),
  }));

  return (
    <Column gap="sm">
      <ChoiceGroup isFilled options={wholeLevelOptions} value={value} onChange={onChange} />
      <View style={styles.halfLevels}>
        <ChoiceGroup isFilled options={HALF_LEVEL_OPTIONS} value={value} onChange={onChange} />
      </View>
      <ChipGroup
        wrap
        options={NAMED_LEVEL_OPTIONS}
        value={value}
        onChange={onChange}
        hint={selectedDescription}
      />
      {levelDescriptions.length > 0 && <LevelDescriptions descriptions={levelDescriptions} />}
    </Column>
  );
}

function LevelDescriptions({ descriptions }) {
  const [isExpanded, setIsExpanded] = useState(false);

  return (
    <>
      <Button
        variant="text"
        aria-expanded={isExpanded}
        label={isExpanded ? questionStrings.hideLevels : questionStrings.showLevels}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.toggle}
      />
      {isExpanded && (
        <Inset>
          <LevelDescriptionList descriptions={descriptions} />
        </Inset>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // Half a box on each side, so each half level stands between its two whole levels.
  halfLevels: { paddingHorizontal: '10%' },
  toggle: { alignSelf: 'flex-start' },
});
