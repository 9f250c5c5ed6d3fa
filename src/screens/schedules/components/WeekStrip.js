import dayjs from 'dayjs';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { WeekStripDay } from './WeekStripDay';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { DatePicker } from '../../../components/DateFields';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { Row } from '../../../components/Layout';
import { Touchable } from '../../../components/Touchable';
import { SPACE } from '../../../constants/designTokens';
import { useIsCompact } from '../../../hooks/useIsCompact';
import { scheduleStrings } from '../../../i18n/schedules';
import { formatDateRange, listWeekDates } from '../../../utils/dates';
import { joinDetails } from '../../../utils/text';
import { listTimedEntries } from '../scheduleEntries';

/** Chooses a YYYY-MM-DD date: in its week, in another week, or in the date picker. */
export function WeekStrip({ selectedDate, today, entries = [], onChange }) {
  const isCompact = useIsCompact();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const dates = listWeekDates(selectedDate);
  const weekLabel = formatDateRange(dates[0], dates.at(-1));

  function changeWeek(weekOffset) {
    const newDates = listWeekDates(dayjs(selectedDate).add(weekOffset, 'week'));
    onChange(newDates.includes(today) ? today : newDates[0]);
  }

  return (
    <Card gap="none" style={[styles.card, isCompact && styles.compactCard]}>
      <Row gap="none">
        <Touchable
          aria-label={joinDetails(weekLabel, scheduleStrings.goToDate)}
          onPress={() => setIsPickerOpen(true)}
          style={styles.weekButton}
        >
          <AppText variant="label">{weekLabel}</AppText>
          <Icon name="chevron-down" size={16} />
        </Touchable>
        {selectedDate !== today && (
          <Button
            variant="text"
            label={scheduleStrings.today}
            aria-label={scheduleStrings.goToToday}
            onPress={() => onChange(today)}
          />
        )}
        <IconButton
          isPlain
          icon="chevron-back"
          label={scheduleStrings.previousWeek}
          onPress={() => changeWeek(-1)}
        />
        <IconButton
          isPlain
          icon="chevron-forward"
          label={scheduleStrings.nextWeek}
          onPress={() => changeWeek(1)}
        />
      </Row>
      <Row role="radiogroup" aria-label={weekLabel} gap="none">
        {dates.map((date) => (
          <WeekStripDay
            key={date}
            date={date}
            entries={listTimedEntries(entries, date)}
            isToday={date === today}
            isSelected={date === selectedDate}
            onPress={() => onChange(date)}
          />
        ))}
      </Row>
      {isPickerOpen && (
        <DatePicker
          title={scheduleStrings.goToDate}
          value={selectedDate}
          onChange={onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: 0, paddingHorizontal: SPACE.xs, paddingBottom: SPACE.sm },
  // Seven full-size targets need more width than the page's margins leave on a narrow phone.
  compactCard: { marginHorizontal: -SPACE.md, paddingHorizontal: 0 },
  weekButton: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingLeft: SPACE.md,
  },
});
