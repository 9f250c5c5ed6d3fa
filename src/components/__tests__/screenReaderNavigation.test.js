import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { renderApp } from '../../../tests/support/renderApp';
import { renderComponent } from '../../../tests/support/renderComponent';
import { createTestProgram } from '../../../tests/support/testProgram';
import { ROUTE_NAMES } from '../../constants/routeNames';
import { BottomSheet } from '../BottomSheet';
import { ConfirmationModal } from '../ConfirmationModal';
import { FieldButton } from '../FieldButton';
import { IconButton } from '../IconButton';
import { ListRow } from '../ListRow';
import { MilestoneInput } from '../questions/MilestoneInput';
import { SwitchRow } from '../SwitchRow';
import { TextField } from '../TextField';

// VoiceOver's two-finger scrub, and Android's back button.
const DISMISSAL_EVENTS = ['accessibilityEscape', 'requestClose'];

/** Returns the outermost accessible view around `element`, which a screen reader reads as one. */
function getSpokenView(element) {
  let spokenView = element;
  for (let ancestor = element.parent; ancestor; ancestor = ancestor.parent) {
    if (ancestor.type === 'View' && ancestor.props.accessible) spokenView = ancestor;
  }
  return spokenView;
}

describe('a stack screen', () => {
  let device;

  beforeEach(async () => {
    const { admin } = await createTestProgram();
    ({ device } = await renderApp(admin, { route: ROUTE_NAMES.changePassword }));
  });

  test('gives the focus to its title when it has opened', async () => {
    await waitFor(() => expect(device.screenReader.focusView).toHaveBeenCalled());

    const [focusedView] = device.screenReader.focusView.mock.lastCall;
    expect(focusedView.props).toMatchObject({ role: 'heading', children: 'Change password' });
  });

  test('goes back on VoiceOver’s escape gesture', async () => {
    fireEvent(await screen.findByLabelText('Current password'), 'accessibilityEscape');

    expect(await screen.findByRole('button', { name: 'Settings' })).toBeOnTheScreen();
  });
});

test.each(DISMISSAL_EVENTS)('a sheet closes on %s', (eventName) => {
  const onClose = jest.fn();
  renderComponent(<BottomSheet title="Supervisor" onClose={onClose} />);

  fireEvent(screen.getByRole('heading'), eventName);

  expect(onClose).toHaveBeenCalled();
});

test.each(DISMISSAL_EVENTS)('a confirmation is cancelled on %s', (eventName) => {
  const { feedbackStore } = renderComponent(<ConfirmationModal />);
  const confirmation = { title: 'Delete this log?', confirmLabel: 'Delete', resolve: jest.fn() };
  act(() => feedbackStore.setState({ confirmation }));

  fireEvent(screen.getByRole('heading'), eventName);

  expect(confirmation.resolve).toHaveBeenCalledWith(false);
});

test.each(Object.entries({ TextField, FieldButton, SwitchRow }))(
  'a %s is read with its error',
  (_name, Field) => {
    renderComponent(<Field label="Supervisor" hint="Optional" error="Choose someone else" />);

    expect(screen.getByHintText('Choose someone else')).toHaveAccessibleName(/^Supervisor/);
  },
);

test('a row’s title and subtitle are read as one, apart from its button', () => {
  const button = <IconButton icon="close" label="Remove" />;
  renderComponent(<ListRow title="Ana Rivera" subtitle="PGY-2" trailing={button} />);

  const spokenView = getSpokenView(screen.getByText('Ana Rivera'));

  expect(spokenView).toContainElement(screen.getByText('PGY-2'));
  expect(spokenView).not.toContainElement(screen.getByRole('button'));
});

test('a milestone level is read with its description', () => {
  const subcompetency = { levelDescriptions: ['Takes a history', 'Focuses the history'] };
  renderComponent(<MilestoneInput question={{ subcompetency }} />);

  expect(screen.getByHintText('Focuses the history')).toHaveAccessibleName('Level 2');
});
